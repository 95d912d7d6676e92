import type { PhotoFiles, UploadFile } from '../../src/platform/photos/photoFiles';

const TEMPORARY_PREFIX = 'fake://temporary/';

/** Keeps photo names in memory. */
export class FakePhotoFiles implements PhotoFiles {
  readonly savedNames = new Set<string>();
  readonly temporaryUris = new Set<string>();
  private captureCount = 0;

  /** Adds a temporary photo, as a capture does, and returns its URI. */
  createTemporary(): string {
    this.captureCount += 1;
    const uri = `${TEMPORARY_PREFIX}photo-${this.captureCount}.jpg`;
    this.temporaryUris.add(uri);
    return uri;
  }

  async save(temporaryUri: string): Promise<string> {
    if (!this.temporaryUris.delete(temporaryUri)) {
      throw new Error(`No temporary photo at ${temporaryUri}`);
    }
    const fileName = temporaryUri.slice(TEMPORARY_PREFIX.length);
    this.savedNames.add(fileName);
    return fileName;
  }

  getUri(fileName: string): string {
    return `fake://saved/${fileName}`;
  }

  async remove(fileName: string): Promise<void> {
    this.savedNames.delete(fileName);
  }

  async moveToTemporary(fileName: string): Promise<string> {
    if (!this.savedNames.delete(fileName)) {
      throw new Error(`No saved photo named ${fileName}`);
    }
    this.temporaryUris.add(TEMPORARY_PREFIX + fileName);
    return TEMPORARY_PREFIX + fileName;
  }

  async removeTemporary(temporaryUri: string): Promise<void> {
    this.temporaryUris.delete(temporaryUri);
  }

  async removeAll(): Promise<void> {
    this.savedNames.clear();
    this.temporaryUris.clear();
  }

  async createUploadFile(temporaryUri: string): Promise<UploadFile> {
    return { uri: temporaryUri, name: 'photo.jpg', type: 'image/jpeg' };
  }
}
