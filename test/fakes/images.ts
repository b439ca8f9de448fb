import type { Region } from '@/lib/parsing/types';
import type {
  ImageFile,
  ImageProcessor,
  PhotoPicker,
  PhotoRedactor,
  PickedPhoto,
} from '@/lib/services/types';

import type { FakeTemporaryFiles } from './files';

/** Writes `…-upright.jpg` and `…-compressed.jpg` temporary files. */
export class FakeImageProcessor implements ImageProcessor {
  /** The size of every source image, in pixels. */
  sourceSize = { width: 3000, height: 4000 };
  /** When set, the source image is unreadable. */
  error: Error | null = null;

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  async createUprightJpeg(_uri: string): Promise<ImageFile> {
    if (this.error) throw this.error;
    return { uri: this.temporaryFiles.createFile('upright.jpg'), ...this.sourceSize };
  }

  async compressImage({ width, height }: ImageFile, maxEdgePixels: number): Promise<ImageFile> {
    const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
    return {
      uri: this.temporaryFiles.createFile('compressed.jpg'),
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    };
  }
}

/** Writes `…-redacted.jpg` temporary files. */
export class FakePhotoRedactor implements PhotoRedactor {
  readonly Host = () => null;
  readonly requests: { image: ImageFile; regions: Region[] }[] = [];
  /** When set, painting fails. */
  error: Error | null = null;

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  async paintOver(image: ImageFile, regions: Region[]): Promise<ImageFile> {
    this.requests.push({ image, regions });
    if (this.error) throw this.error;
    return { ...image, uri: this.temporaryFiles.createFile('redacted.jpg') };
  }
}

export class FakePhotoPicker implements PhotoPicker {
  /** What the user does in the picker. */
  outcome: PickedPhoto['kind'] = 'picked';
  /** A photo that was picked while Android had destroyed the activity. */
  pendingPhotoUri: string | null = null;

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  async pickPhoto(): Promise<PickedPhoto> {
    if (this.outcome !== 'picked') return { kind: this.outcome };
    return { kind: 'picked', uri: this.temporaryFiles.createFile('picked.jpg') };
  }

  async recoverPendingPhoto() {
    const uri = this.pendingPhotoUri;
    this.pendingPhotoUri = null;
    return uri;
  }
}
