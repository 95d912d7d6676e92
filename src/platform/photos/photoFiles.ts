/** A multipart file field: a file reference in React Native, a Blob in a browser. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

/**
 * The photos on the device. A capture is temporary and addressed by URI. A saved photo is
 * addressed by file name, because the iOS container path changes with an app update.
 */
export interface PhotoFiles {
  /** Moves a temporary photo to permanent storage, and resolves to the file name to store. */
  save(temporaryUri: string): Promise<string>;
  /** Returns the URI at which a saved photo is displayed. */
  getUri(fileName: string): string;
  /** Deletes a saved photo, if it exists. */
  remove(fileName: string): Promise<void>;
  /**
   * Reverses `save`, for a deletion that can be undone: saving the returned URI restores
   * `fileName`. If the app exits first, the system reclaims the file.
   */
  moveToTemporary(fileName: string): Promise<string>;
  /** Deletes a temporary photo, if it exists. */
  removeTemporary(temporaryUri: string): Promise<void>;
  /** Deletes every saved and temporary photo. */
  removeAll(): Promise<void>;
  createUploadFile(temporaryUri: string): Promise<UploadFile>;
}
