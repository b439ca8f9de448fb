import type * as english from '../en/home';

export const home: typeof english.home = {
  title: 'Recibos',
  scan: 'Escanear',
  search: 'Buscar tienda o artículo',
  closeSearch: 'Cerrar la búsqueda',
  list: 'Lista',
  calendar: 'Calendario',
  emptyTitle: 'Aún no tienes recibos',
  emptyMessage:
    'Escanea un recibo para saber hasta cuándo puedes devolver tu compra. Te avisaremos antes de que venza.',
  privacy: 'Sin cuenta. Todo se queda en este teléfono.',
  noResultsTitle: 'Sin resultados',
  noResultsMessage:
    'No hay tiendas ni artículos que coincidan con “{{query}}”. Prueba con una palabra más corta.',
  noDeadlinesOnDay: 'Este día no vence ningún plazo.',
  deadlineCount_one: 'vence {{count}} plazo',
  deadlineCount_other: 'vencen {{count}} plazos',
  sections: {
    thisWeek: 'Esta semana',
    later: 'Más adelante',
    unknown: 'Fecha límite desconocida',
    closed: 'Anteriores',
  },
  summary: {
    returnable: 'Aún puedes devolver',
    thisWeek: 'Esta semana',
    open: 'Vigentes',
    returned: 'Devuelto',
    closesToday: '{{merchant}} vence hoy',
    closesOn: '{{merchant}} vence el {{date}}',
    nothingDue: 'No hay plazos por vencer',
  },
  remindersOffTitle: 'Los recordatorios están desactivados',
  remindersOffMessage: 'Permite las notificaciones para que Tillday te avise antes de que venza un plazo.',
};
