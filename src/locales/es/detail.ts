import type * as english from '../en/detail';

export const detail: typeof english.detail = {
  title: 'Recibo',
  edit: 'Editar',
  disclaimer: 'Fecha de referencia. Confírmala con la tienda.',
  nextReminder: {
    today: 'Próximo recordatorio: hoy, {{time}}',
    tomorrow: 'Próximo recordatorio: mañana, {{time}}',
    later: 'Próximo recordatorio: {{date}}, {{time}}',
  },
  returnedOn: 'Devuelto el {{date}}',
  keptOn: 'Conservado el {{date}}',
  itemReturned: 'Devuelto: {{name}}',
  details: 'Detalles',
  storeConditions: 'Condiciones y excepciones',
  storeConditionsHint: 'Qué acepta {{storeName}} y cómo',
  returnsDesk: 'Mostrar en la tienda',
  noPhoto: 'Este recibo no tiene foto',
  delete: 'Eliminar recibo',
  deleteTitle: '¿Eliminar este recibo?',
  deleteMessage: 'También se eliminarán sus fotos y recordatorios. No se puede deshacer.',
  deleteConfirm: 'Eliminar',
  deleted: 'Recibo eliminado',
  shorterWindows: 'Plazos más cortos en esta tienda',
  shorterWindowsNote: 'Algunos productos tienen menos plazo; los verás más abajo.',
  shorterWindowsHint: '¿Compraste algo de esto? Tócalo para ajustar la fecha límite.',
  whichItem: '¿A qué artículo se aplica?',
  wholeReceipt: 'Todo el recibo',
  deadlineUpdated: 'Fecha límite actualizada',
  cautions: {
    unverifiedSeasonalRule: {
      title: 'Quizá tengas más tiempo',
      message: '{{storeName}} podría dar más tiempo para las compras navideñas. Consulta su política.',
    },
    outdatedPolicy: {
      title: 'La política pudo haber cambiado',
      message: 'Se verificó más de 180 días antes de esta compra. Consulta la página de la tienda.',
    },
  },
};

export const reasoning: typeof english.reasoning = {
  title: 'Cómo lo calculamos',
  deadline: 'Fecha límite',
  manual: 'Fijada por ti',
  lastDay: 'Último día',
  policy: 'Política',
  categoryWindow: '{{category}}, {{window}}',
  deliveredOrder: 'Pedidos con entrega',
  extraDays_one: '+{{count}} día',
  extraDays_other: '+{{count}} días',
  membershipExcluded: 'No amplía este plazo',
  countsFrom: 'Se cuenta desde',
  startEvents: {
    purchase: 'La compra',
    delivery: 'La entrega',
  },
  deliveryNotCounted: 'Aun así, cuenta desde la compra',
  calculation: '{{startDate}} más {{window}} da {{date}}',
  startIsDayOne: 'La tienda cuenta el {{date}} como el día 1.',
  holidayRule: 'Temporada navideña',
  seasonal: {
    extend: 'Se amplía al {{date}}',
    replace: 'Termina el {{date}}',
  },
  printed: 'Impreso en el recibo',
};
