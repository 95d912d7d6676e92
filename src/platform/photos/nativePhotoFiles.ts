import { Dirs, FileSystem, Util } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';

import type { PhotoFiles } from './photoFiles';

const SAVED_DIRECTORY = `${Dirs.DocumentDir}/photos`;
const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/photos`;

/** Returns the path of `fileName` in `directory`, which is created if it is missing. */
async function preparePath(directory: string, fileName: string): Promise<string> {
  // On Android, mkdir rejects when the directory exists.
  if (!(await FileSystem.exists(directory))) {
    await FileSystem.mkdir(directory);
  }
  return `${directory}/${fileName}`;
}

async function removeIfExists(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Returns an unused path for a new capture. */
export function createTemporaryPhotoPath(): Promise<string> {
  return preparePath(TEMPORARY_DIRECTORY, `${createUuid()}.jpg`);
}

/** Saved photos are in the app's document directory, temporary ones in its cache directory. */
export const nativePhotoFiles: PhotoFiles = {
  async save(temporaryUri) {
    const fileName = Util.basename(temporaryUri);
    const savedPath = await preparePath(SAVED_DIRECTORY, fileName);
    await FileSystem.mv(`${TEMPORARY_DIRECTORY}/${fileName}`, savedPath);
    return fileName;
  },

  getUri: fileName => `file://${SAVED_DIRECTORY}/${fileName}`,

  remove: fileName => removeIfExists(`${SAVED_DIRECTORY}/${fileName}`),

  async moveToTemporary(fileName) {
    const temporaryPath = await preparePath(TEMPORARY_DIRECTORY, fileName);
    await FileSystem.mv(`${SAVED_DIRECTORY}/${fileName}`, temporaryPath);
    return `file://${temporaryPath}`;
  },

  removeTemporary: temporaryUri =>
    removeIfExists(`${TEMPORARY_DIRECTORY}/${Util.basename(temporaryUri)}`),

  async removeAll() {
    await Promise.all([SAVED_DIRECTORY, TEMPORARY_DIRECTORY].map(removeIfExists));
  },

  createUploadFile: async temporaryUri => ({
    uri: temporaryUri,
    name: Util.basename(temporaryUri),
    type: 'image/jpeg',
  }),
};
