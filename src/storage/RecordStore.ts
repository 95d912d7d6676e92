import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createObservable } from '../platform/observable';
import type { RecordType } from './recordFormat';
import { decodeRecord, encodeRecord } from './recordFormat';
import { TaskQueue } from './TaskQueue';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys' | 'clear'
>;

export interface StorageFailure {
  operation: 'read' | 'write';
}

/** Older SQLite versions on Android bind at most 999 variables in a statement. */
const KEY_BATCH_SIZE = 500;

function getKey(type: { name: string }, id?: string): string {
  return id === undefined ? type.name : `${type.name}/${id}`;
}

function splitIntoBatches(keys: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEY_BATCH_SIZE) }, (_, index) =>
    keys.slice(index * KEY_BATCH_SIZE, (index + 1) * KEY_BATCH_SIZE),
  );
}

/**
 * Versioned, validated records on a key-value storage. Operations run in call order.
 *
 * A read rejects when the storage fails. An unreadable record reads as absent, and its text moves
 * to `unreadable/<key>/<n>` before its key is reused. A write resolves with whether it succeeded.
 */
export class RecordStore {
  /** The latest failure, which the app reports to the user. */
  readonly lastFailure = createObservable<StorageFailure | null>(null);

  private readonly unreadableTextByKey = new Map<string, string>();
  private readonly queue = new TaskQueue();
  private isClosed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async readRecord<Value>(type: RecordType<Value>, id?: string): Promise<Value | null> {
    const [value] = await this.queue.enqueueTask(() => this.readKeys(type, [getKey(type, id)]));
    return value ?? null;
  }

  /** Reads the records with the given `ids`, in no particular order, and skips absent ones. */
  readRecords<Value>(type: RecordType<Value>, ids: readonly string[]): Promise<Value[]> {
    const keys = ids.map(id => getKey(type, id));
    return this.queue.enqueueTask(() => this.readKeys(type, keys));
  }

  /** Reads every record of `type` that has an id, in no particular order. */
  readAllRecords<Value>(type: RecordType<Value>): Promise<Value[]> {
    return this.queue.enqueueTask(async () => this.readKeys(type, await this.listKeys(type)));
  }

  writeRecord<Value>(type: RecordType<Value>, value: Value, id?: string): Promise<boolean> {
    return this.enqueueWrite(() =>
      this.writeEntries({ [getKey(type, id)]: encodeRecord(type, value) }),
    );
  }

  /** Writes several records in one transaction. */
  writeRecords<Value>(
    type: RecordType<Value>,
    valuesById: Readonly<Record<string, Value>>,
  ): Promise<boolean> {
    const entries = Object.entries(valuesById).map(([id, value]) => [
      getKey(type, id),
      encodeRecord(type, value),
    ]);
    return this.enqueueWrite(() => this.writeEntries(Object.fromEntries(entries)));
  }

  removeRecord<Value>(type: RecordType<Value>, id?: string): Promise<boolean> {
    return this.enqueueWrite(() => this.removeKeys([getKey(type, id)]));
  }

  /** Removes every record of `type` that has an id. */
  removeAllRecords<Value>(type: RecordType<Value>): Promise<boolean> {
    return this.enqueueWrite(async () => this.removeKeys(await this.listKeys(type)));
  }

  /** Erases the storage. Later writes are dropped, so that work in flight cannot restore data. */
  clearAndClose(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      await this.storage.clear();
      this.isClosed = true;
    });
  }

  private enqueueWrite(task: () => Promise<void>): Promise<boolean> {
    return this.queue.enqueueTask(async () => {
      if (this.isClosed) {
        return false;
      }
      try {
        await task();
        return true;
      } catch {
        this.lastFailure.setValue({ operation: 'write' });
        return false;
      }
    });
  }

  private async listKeys(type: { name: string }): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(`${type.name}/`));
  }

  private async readKeys<Value>(type: RecordType<Value>, keys: string[]): Promise<Value[]> {
    const batches = await Promise.all(
      splitIntoBatches(keys).map(batch => this.storage.getMany(batch)),
    );
    return batches
      .flatMap(batch => Object.entries(batch))
      .flatMap(([key, text]) => (text === null ? [] : this.decodeEntry(type, key, text)));
  }

  /** Returns the record as a list of one, or an empty list if it is unreadable. */
  private decodeEntry<Value>(type: RecordType<Value>, key: string, text: string): Value[] {
    try {
      return [decodeRecord(type, text)];
    } catch {
      if (!type.isCache) {
        this.unreadableTextByKey.set(key, text);
        this.lastFailure.setValue({ operation: 'read' });
      }
      return [];
    }
  }

  private async writeEntries(entries: Record<string, string>): Promise<void> {
    for (const key of Object.keys(entries)) {
      await this.backUpUnreadableRecord(key);
    }
    await this.storage.setMany(entries);
  }

  private async backUpUnreadableRecord(key: string): Promise<void> {
    const text = this.unreadableTextByKey.get(key);
    if (text !== undefined) {
      const backupType = { name: `unreadable/${key}` };
      const backupCount = (await this.listKeys(backupType)).length;
      await this.storage.setMany({ [getKey(backupType, String(backupCount))]: text });
      this.unreadableTextByKey.delete(key);
    }
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys)) {
      await this.storage.removeMany(batch);
    }
  }
}
