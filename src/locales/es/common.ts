import type * as english from '../en/common';

export const common: typeof english.common = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  done: 'Listo',
  undo: 'Deshacer',
  retry: 'Reintentar',
  loading: 'Cargando',
  search: 'Buscar',
  clearSearch: 'Borrar la búsqueda',
  openSettings: 'Abrir ajustes',
  writeFailed: 'No se pudo guardar el cambio. No se perdió nada. Inténtalo de nuevo.',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  alternativeSeparator: ' o ',
  listSeparator: ', ',
};

export const calendar: typeof english.calendar = {
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  today: 'Hoy',
  yesterday: 'Ayer',
  clear: 'Quitar fecha',
  foundOnReceipt: 'Fechas del recibo',
};

export const failures: typeof english.failures = {
  unreadable: {
    title: 'No se pudieron abrir tus recibos',
    message: 'No se borró nada. Revisa que tu teléfono tenga espacio libre e inténtalo de nuevo.',
  },
  newerVersion: {
    title: 'Actualiza Tillday para continuar',
    message:
      'Tus recibos se guardaron con una versión más reciente de la app. Están a salvo y se abrirán cuando la actualices.',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Tus recibos guardados están a salvo. Inténtalo de nuevo.',
  },
};
