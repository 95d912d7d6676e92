import type { KeyValueStorage } from '../../src/storage/RecordStore';

/** In-memory storage that can be made to fail. */
export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** Every key passed to `setMany`, in order. */
  readonly writtenKeys: string[] = [];
  shouldFailReads = false;
  shouldFailWrites = false;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.checkReadable();
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async getAllKeys(): Promise<string[]> {
    this.checkReadable();
    return [...this.entries.keys()];
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.checkWritable();
    for (const [key, text] of Object.entries(entries)) {
      this.entries.set(key, text);
      this.writtenKeys.push(key);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    this.checkWritable();
    keys.forEach(key => this.entries.delete(key));
  }

  async clear(): Promise<void> {
    this.checkWritable();
    this.entries.clear();
  }

  private checkReadable(): void {
    if (this.shouldFailReads) {
      throw new Error('FakeStorage read failed: shouldFailReads is true');
    }
  }

  private checkWritable(): void {
    if (this.shouldFailWrites) {
      throw new Error('FakeStorage write failed: shouldFailWrites is true');
    }
  }
}
