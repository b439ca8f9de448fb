import type { PhotoStorage } from '@/lib/services/types';

const PATH_PREFIX = '/photos/';

const openCache = () => caches.open('tillday-photos');

// A photo keeps one URL for the life of the page, as a file keeps one path on a phone.
const objectUrls = new Map<string, string>();

/** Keeps photos in the browser's Cache Storage, where they persist across a reload. */
export const photoStorage: PhotoStorage = {
  async storePhoto(temporaryUri, fileName) {
    const blob = await (await fetch(temporaryUri)).blob();
    await (await openCache()).put(PATH_PREFIX + fileName, new Response(blob));
    objectUrls.delete(fileName);
  },

  async getPhotoUri(fileName) {
    const response = await (await openCache()).match(PATH_PREFIX + fileName);
    if (!response) return null;
    const url = objectUrls.get(fileName) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(fileName, url);
    return url;
  },

  async deletePhoto(fileName) {
    await (await openCache()).delete(PATH_PREFIX + fileName);
  },

  async listFileNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
  },
};
