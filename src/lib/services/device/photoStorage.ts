import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '../types';
import { preparePrivateDirectory } from './privateDirectory';

// The iOS container path changes with an app update, so only file names are stored.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (fileName: string) => new File(getPhotoDirectory(), fileName);

export const photoStorage: PhotoStorage = {
  async storePhoto(temporaryUri, fileName) {
    await preparePrivateDirectory(getPhotoDirectory());
    await new File(temporaryUri).copy(getPhotoFile(fileName), { overwrite: true });
  },

  async getPhotoUri(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },

  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },

  // Called at every launch, which renews the backup exclusion.
  async listFileNames() {
    const directory = getPhotoDirectory();
    await preparePrivateDirectory(directory);
    return directory.list().map(({ name }) => name);
  },
};
