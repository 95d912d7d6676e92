import { v4 as createUuid } from 'uuid';

import type { PhotoFiles } from '../../../src/platform/photos/photoFiles';

const KEY_PREFIX = 'preview-photo:';

/** Stands in for the file system. A photo's URI is a data URL, kept in localStorage once saved. */
export const stubPhotoFiles: PhotoFiles = {
  async save(temporaryUri) {
    // moveToTemporary carries the file name in the fragment.
    const [dataUrl = '', fileName = `${createUuid()}.jpg`] = temporaryUri.split('#');
    localStorage.setItem(KEY_PREFIX + fileName, dataUrl);
    return fileName;
  },

  getUri: fileName => localStorage.getItem(KEY_PREFIX + fileName) ?? '',

  remove: async fileName => localStorage.removeItem(KEY_PREFIX + fileName),

  async moveToTemporary(fileName) {
    const dataUrl = stubPhotoFiles.getUri(fileName);
    await stubPhotoFiles.remove(fileName);
    return `${dataUrl}#${fileName}`;
  },

  // A data URL holds its own bytes, so there is no file to delete.
  removeTemporary: () => Promise.resolve(),

  async removeAll() {
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .forEach(key => localStorage.removeItem(key));
  },

  createUploadFile: async temporaryUri => (await fetch(temporaryUri)).blob(),
};
