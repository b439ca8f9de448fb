import type * as english from '../en/settings';

export const policies: typeof english.policies = {
  title: 'Políticas de tiendas',
  search: 'Buscar tienda',
  noResultsTitle: 'Sin política verificada',
  noResultsMessage:
    'Ninguna tienda coincide con “{{query}}”. Aun así, puedes escanear el recibo y fijar tú la fecha límite.',
  method:
    'Un modelo de IA leyó cada política en una copia fechada de la página oficial de la tienda. La fecha de verificación es la de esa copia. La página actual puede ser distinta.',
  from: {
    purchase: 'Desde la compra',
    delivery: 'Desde la entrega',
  },
  exceptionCount_one: '{{count}}\u00A0excepción',
  exceptionCount_other: '{{count}}\u00A0excepciones',
  startIsDayOne: 'Ese día cuenta como el primero',
  exceptions: 'Excepciones',
  memberships: 'Membresías',
  holidayRules: 'Temporada navideña',
  conditions: 'Condiciones',
  notReturnable: 'No admiten devolución',
  purchasedBetween: 'Compras del {{from}} al {{to}}',
  seasonal: {
    extend: 'Al menos hasta el {{date}}',
    replace: 'Hasta el {{date}}',
  },
  onlyFor: 'Solo: {{names}}',
  except: 'Excepto: {{names}}',
  unverifiedSeasonalRule:
    'Esta tienda podría dar más tiempo para las compras navideñas. Esas condiciones no se verificaron.',
  verifiedOn: 'Verificada el {{date}}',
  storePage: 'Política oficial de la tienda',
  openSource: 'Abrir la política',
  offline: 'No tienes conexión; la página se abrirá cuando te conectes',
  browserFailed: 'No se pudo abrir un navegador en este teléfono',
};

export const settings: typeof english.settings = {
  title: 'Ajustes',
  reminders: 'Recordatorios',
  remindersHint: '7, 3 y 1 día antes, y el último día',
  reminderTime: 'Hora',
  notifications: 'Notificaciones',
  permission: {
    granted: 'Permitidas',
    denied: 'Bloqueadas',
    undetermined: 'Sin solicitar',
  },
  general: 'General',
  language: 'Idioma',
  appearance: 'Apariencia',
  system: 'Sistema',
  light: 'Clara',
  dark: 'Oscura',
  stores: 'Tiendas',
  dataVersion: 'Versión {{version}} · {{date}}',
  yourData: 'Tus datos',
  deleteAll: 'Borrar todos los datos',
  deleteAllTitle: '¿Borrar todos los datos?',
  deleteAllMessage:
    'Se borrarán todos los recibos, fotos, recordatorios y ajustes de Tillday en este teléfono. No se puede deshacer.',
  deleteAllWord: 'BORRAR',
  deleteAllPrompt: 'Escribe {{word}} para confirmar',
  deleteAllConfirm: 'Borrar todo',
  deletedAll: 'Se borraron todos los datos',
};

export const myStores: typeof english.myStores = {
  title: 'Mis tiendas',
  hint: 'Membresías y tus propios plazos',
  emptyTitle: 'Aún no hay nada guardado',
  emptyMessage: 'Cuando marques una membresía o fijes tu propio plazo en un recibo, aparecerá aquí.',
  note: 'Se aplican a los recibos nuevos. Quitar una tienda no cambia los recibos que ya guardaste.',
  ownWindow: '{{window}} desde la compra · Fijado por ti',
  remove: 'Quitar {{storeName}}',
  removed: 'Se quitó {{storeName}}',
};

export const transfer: typeof english.transfer = {
  title: 'Exportar e importar',
  hint: 'Pasa tus recibos a otro teléfono',
  exportTitle: 'En tu teléfono anterior',
  exportMessage:
    'Exporta un archivo con tus recibos, artículos, fechas límite y tiendas. No incluye fotos, texto escaneado ni dígitos de tarjetas. Tú decides adónde enviarlo.',
  export: 'Exportar',
  exportFailed: 'No se pudo crear el archivo. Revisa el espacio del teléfono e inténtalo de nuevo.',
  importTitle: 'En tu teléfono nuevo',
  importMessage:
    'Importa ese archivo. Tus recibos actuales se conservan, y no se duplica nada si lo importas dos veces.',
  import: 'Importar',
  importFailed: 'No se pudo importar el archivo. No se cambió nada.',
  importedTitle: 'Importación terminada',
  importedMessage:
    'Nuevos: {{addedCount}} · Actualizados: {{updatedCount}} · Sin cambios: {{unchangedCount}}',
  refusedTitle: 'No se importó nada',
  refused: {
    tooLarge: 'El archivo supera los 20 MB, el máximo que Tillday puede importar.',
    foreign: 'Este archivo no es de Tillday. Elige el que creaste con Exportar.',
    damaged: 'El archivo está dañado. Vuelve a exportarlo desde tu teléfono anterior.',
    newerVersion:
      'El archivo es de una versión más reciente de Tillday. Actualiza la app e inténtalo de nuevo.',
  },
};

export const privacy: typeof english.privacy = {
  title: 'Privacidad',
  hint: 'No se sube ni se recopila nada',
  device: {
    title: 'Todo se queda en este teléfono',
    message:
      'Tillday no tiene cuentas, servidores, anuncios ni analítica. Tus recibos se leen y se guardan en este teléfono.',
  },
  cards: {
    title: 'Números de tarjeta',
    message:
      'Solo se guardan los últimos cuatro dígitos. Si el escaneo encuentra un número completo, lo oculta en el texto y lo tapa en la foto guardada. El original de tu galería no se modifica.',
  },
  recognition: {
    title: 'Reconocimiento de texto',
    message:
      'En iPhone se usa el reconocimiento de Apple, en el propio teléfono. En Android se usa ML Kit de Google, que normalmente le envía estadísticas de uso, nunca imágenes ni texto. Tillday no tiene permiso de internet en Android, así que la app no puede enviarlas, aunque los servicios de Google Play pueden llevar sus propios registros.',
  },
  links: {
    title: 'Enlaces a las políticas',
    message:
      'Al abrir un enlace, se carga el sitio de la tienda en tu navegador. No se envía ningún dato de tus recibos.',
  },
  backups: {
    title: 'Copias de seguridad',
    message:
      'Los recibos y las fotos están marcados para quedar fuera de las copias de iCloud y Android, así que no pasarán solos a otro teléfono. Usa Exportar e importar.',
  },
  errors: {
    title: 'Registro de errores',
    message: 'Los errores se anotan en este teléfono, sin texto de tus recibos, y nunca se envían.',
  },
};
