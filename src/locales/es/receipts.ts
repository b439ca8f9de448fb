import type * as english from '../en/receipts';

export const status: typeof english.status = {
  open: 'Vigente',
  dueSoon: 'Por vencer',
  lastDay: 'Último día',
  expired: 'Vencido',
  unknown: 'Sin fecha',
  returned: 'Devuelto',
  kept: 'Conservado',
};

export const deadline: typeof english.deadline = {
  lastDay: 'Último día para devolver',
  lastDayFor: 'Último día para devolver {{items}}',
  lastDayWas: 'El último día para devolver fue',
  lastDayOn: 'último día: {{date}}',
  returnWindow: 'Plazo de devolución',
  unknown: 'Fecha límite desconocida',
  unlimited: 'Sin límite de tiempo',
  notReturnable: 'No admite devolución',
  closesToday: 'Vence hoy',
  daysLeft_one: 'Queda {{count}} día',
  daysLeft_other: 'Quedan {{count}} días',
  ringCaption_one: 'día',
  ringCaption_other: 'días',
  closedOn: 'Venció el {{date}}',
  until: 'Hasta el {{date}}',
  othersUntil: 'Lo demás, hasta el {{date}}',
  othersUnlimited: 'Lo demás no tiene límite de tiempo',
  moreItems: '{{name}} y {{otherCount}} más',
  mostItems: 'Plazo general',
  missing: {
    policy: 'Agregar fecha límite',
    purchaseDate: 'Agregar fecha de compra',
    deliveryDate: 'Agregar fecha de entrega',
  },
  missingReason: {
    policy: 'Tillday no tiene una política verificada de esta tienda, y no adivina.',
    purchaseDate: 'El plazo se cuenta desde el día de la compra.',
    deliveryDate: 'El plazo se cuenta desde el día de la entrega.',
  },
};

export const printed: typeof english.printed = {
  applied: 'Usamos la fecha del recibo: {{date}}',
  offered: 'El recibo indica el {{date}}',
  quote: '“{{quote}}”',
  apply: 'Usar esta fecha',
  usePolicy: 'Usar la política de la tienda',
  ignore: 'No usar esta fecha',
};

export const receipt: typeof english.receipt = {
  bought: 'Compra del {{date}}',
  store: 'Tienda',
  purchaseDate: 'Fecha de compra',
  deliveryDate: 'Fecha de entrega',
  total: 'Total',
  card: 'Tarjeta',
  items: 'Artículos',
  markReturned: 'Lo devolví',
  markKept: 'Me lo quedo',
  reopen: 'Reabrir',
  statusChanged: {
    returned: '{{name}}: marcado como devuelto',
    kept: '{{name}}: marcado como conservado',
    open: '{{name}} vuelve a estar pendiente',
  },
  photo: 'Foto {{number}} de {{total}} del recibo',
  photoMissing: 'Esta foto ya no está en tu teléfono',
};
