import type { FileTransfer, PhotoStorage, PickedFile } from '@/lib/services/types';

/** The cache directory. */
export class FakeTemporaryFiles {
  readonly uris = new Set<string>();
  private createdCount = 0;

  /** Returns the URI of the new file, which ends in `name`. */
  createFile(name = 'photo.jpg') {
    this.createdCount += 1;
    const uri = `file:///cache/${this.createdCount}-${name}`;
    this.uris.add(uri);
    return uri;
  }
}

export class FakePhotoStorage implements PhotoStorage {
  /** Each stored file name, with the URI that it was copied from. */
  readonly files = new Map<string, string>();

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  async storePhoto(temporaryUri: string, fileName: string) {
    if (!this.temporaryFiles.uris.has(temporaryUri)) {
      throw new Error(`${temporaryUri} does not exist; create it with temporaryFiles.createFile()`);
    }
    this.files.set(fileName, temporaryUri);
  }

  async getPhotoUri(fileName: string) {
    return this.files.has(fileName) ? `file:///documents/photos/${fileName}` : null;
  }

  async deletePhoto(fileName: string) {
    this.files.delete(fileName);
  }

  async listFileNames() {
    return [...this.files.keys()];
  }
}

export class FakeFileTransfer implements FileTransfer {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** Null makes the user cancel the picker. */
  pickedFile: PickedFile | null = null;

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  setPickedText(text: string) {
    this.pickedFile = { byteCount: Buffer.byteLength(text), readText: async () => text };
  }

  async shareFile(fileName: string, text: string) {
    this.temporaryFiles.createFile(fileName);
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile() {
    if (this.pickedFile) this.temporaryFiles.createFile('import.json');
    return this.pickedFile;
  }
}
