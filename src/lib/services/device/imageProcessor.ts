import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageFile, ImageProcessor } from '../types';

const RECOGNITION_QUALITY = 0.95;
const STORAGE_QUALITY = 0.8;

/** The manipulator applies the EXIF orientation when it decodes, and writes no EXIF when it encodes. */
async function renderJpeg(
  sourceUri: string,
  quality: number,
  size: { width: number } | { height: number } | null,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    if (size) context.resize(size);
    const bitmap = await context.renderAsync();
    const { uri, width, height } = await bitmap
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => bitmap.release());
    return { uri, width, height };
  } finally {
    // A full-resolution bitmap holds tens of megabytes of native memory until it is released.
    context.release();
  }
}

export const imageProcessor: ImageProcessor = {
  createUprightJpeg: (uri) => renderJpeg(uri, RECOGNITION_QUALITY, null),

  compressImage({ uri, width, height }, maxEdgePixels) {
    // `resize` upscales, and distorts when it is given both dimensions.
    if (Math.max(width, height) <= maxEdgePixels) return renderJpeg(uri, STORAGE_QUALITY, null);
    const longerEdge = width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels };
    return renderJpeg(uri, STORAGE_QUALITY, longerEdge);
  },
};
