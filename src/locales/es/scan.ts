import type * as english from '../en/scan';

export const scan: typeof english.scan = {
  takePhoto: 'Tomar foto',
  chooseFromLibrary: 'Elegir de la galería',
  enterManually: 'Ingresar a mano',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  hint: 'Encuadra el recibo completo',
  nextPartHint: 'Incluye las últimas líneas de la foto anterior',
  captureFailed: 'No se pudo tomar la foto. Inténtalo de nuevo.',
  pickFailed: 'No se pudo abrir esa foto. Prueba con otra.',
  allowCamera: 'Permitir la cámara',
  useCamera: 'Usar la cámara',
  cameraDeniedTitle: 'Sin acceso a la cámara',
  cameraDeniedMessage:
    'Tillday solo usa la cámara para fotografiar recibos. Permite el acceso en los ajustes del teléfono o elige una foto que ya tengas.',
  libraryDeniedTitle: 'Sin acceso a tus fotos',
  libraryDeniedMessage:
    'Tillday solo ve la foto que elijas. Permite el acceso en los ajustes del teléfono e inténtalo de nuevo.',
  processingTitle: 'Leyendo tu recibo',
  processingMessage: 'Todo ocurre en tu teléfono. No se sube nada.',
  unreadableTitle: 'No pudimos leer este recibo',
  unreadableMessage: 'Extiéndelo con buena luz y acércate hasta llenar el recuadro, o escribe los datos.',
};
