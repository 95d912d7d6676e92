import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import type { ScanRecord } from '../domain/scanRecord';
import { scanRecordSchema, sortNewestFirst } from '../domain/scanRecord';
import type { RecordType } from './recordFormat';
import type { LoadStatus, StoreDependencies } from './storeTypes';

export const scanRecordType: RecordType<ScanRecord> = {
  name: 'scan',
  version: 1,
  schema: scanRecordSchema,
};

/** A record together with the temporary photo that saving it attaches. */
export interface UnsavedScan {
  record: ScanRecord;
  photoUri: string | null;
}

export type SaveOutcome = 'saved' | 'savedWithoutPhoto' | 'failed';

/** Each action writes one record, and changes `scans` only after the write has succeeded. */
export interface ScanHistoryState {
  status: LoadStatus;
  /** Newest first. */
  scans: readonly ScanRecord[];
  loadScans: () => Promise<void>;
  addScan: (scan: UnsavedScan) => Promise<SaveOutcome>;
  updateScan: (record: ScanRecord) => Promise<boolean>;
  /** Resolves with the argument of `addScan` that undoes the deletion, or null on failure. */
  deleteScan: (record: ScanRecord) => Promise<UnsavedScan | null>;
  clearScans: () => Promise<boolean>;
}

export function createScanHistoryStore({
  records,
  services: { photos },
}: StoreDependencies<'photos'>): StoreApi<ScanHistoryState> {
  /** Resolves with null if `record` has no photo, or its file is missing. */
  async function detachPhoto({ imageFileName }: ScanRecord): Promise<string | null> {
    return imageFileName ? photos.moveToTemporary(imageFileName).catch(() => null) : null;
  }

  const store = createStore<ScanHistoryState>((setState, getState) => {
    function listScansExcept(id: string): ScanRecord[] {
      return getState().scans.filter(scan => scan.id !== id);
    }

    async function writeScan(record: ScanRecord): Promise<boolean> {
      const isStored = await records.writeRecord(scanRecordType, record, record.id);
      if (isStored) {
        setState({ scans: sortNewestFirst([record, ...listScansExcept(record.id)]) });
      }
      return isStored;
    }

    return {
      status: 'loading',
      scans: [],

      loadScans: async () => {
        setState({ status: 'loading' });
        try {
          const scans = sortNewestFirst(await records.readAllRecords(scanRecordType));
          setState({ status: 'ready', scans });
        } catch {
          setState({ status: 'failed' });
        }
      },

      addScan: async ({ record, photoUri }) => {
        // The price matters more than its photo, so a full disk does not stop the write.
        const imageFileName = photoUri ? await photos.save(photoUri).catch(() => null) : null;
        const recordWithPhoto = { ...record, imageFileName };
        if (!(await writeScan(recordWithPhoto))) {
          await detachPhoto(recordWithPhoto);
          return 'failed';
        }
        return photoUri && !imageFileName ? 'savedWithoutPhoto' : 'saved';
      },

      updateScan: writeScan,

      deleteScan: async record => {
        if (!(await records.removeRecord(scanRecordType, record.id))) {
          return null;
        }
        setState({ scans: listScansExcept(record.id) });
        return { record, photoUri: await detachPhoto(record) };
      },

      clearScans: async () => {
        if (!(await records.removeAllRecords(scanRecordType))) {
          return false;
        }
        const fileNames = getState().scans.flatMap(scan => scan.imageFileName ?? []);
        setState({ scans: [] });
        await Promise.allSettled(fileNames.map(fileName => photos.remove(fileName)));
        return true;
      },
    };
  });

  void store.getState().loadScans();
  return store;
}
