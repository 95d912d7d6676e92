import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import type { ParkedSpot } from '../domain/parkedSpot';
import { parkedSpotSchema, setChecklistItem } from '../domain/parkedSpot';
import type { RecordType } from './recordFormat';
import type { LoadStatus, StoreDependencies } from './storeTypes';

export const parkedSpotRecordType: RecordType<ParkedSpot> = {
  name: 'parkedSpot',
  version: 1,
  schema: parkedSpotSchema,
};

/** A removed spot whose photo still exists. Call exactly one of its functions. */
export interface ClearedSpot {
  /** Brings the spot back, unless another one has been saved since. */
  restore: () => Promise<void>;
  deletePhoto: () => Promise<void>;
}

/** Changes apply at once. When a write fails, `RecordStore` reports it and no photo is deleted. */
export interface ParkedSpotState {
  status: LoadStatus;
  spot: ParkedSpot | null;
  loadSpot: () => Promise<void>;
  /** Replaces the current spot, and deletes its photo. */
  saveSpot: (spot: ParkedSpot) => Promise<void>;
  updateSpot: (changes: Partial<ParkedSpot>) => Promise<void>;
  /** Replaces the spot's photo and ticks its checklist item. Rejects if it cannot be saved. */
  attachPhoto: (temporaryUri: string) => Promise<void>;
  /** Resolves with null when nothing was removed. */
  clearSpot: () => Promise<ClearedSpot | null>;
}

export function createParkedSpotStore({
  records,
  services: { photos },
}: StoreDependencies<'photos'>): StoreApi<ParkedSpotState> {
  const store = createStore<ParkedSpotState>((setState, getState) => {
    let storedPhotoFileName: string | null = null;

    async function saveSpot(spot: ParkedSpot): Promise<void> {
      setState({ spot });
      if (await records.writeRecord(parkedSpotRecordType, spot)) {
        const previousFileName = storedPhotoFileName;
        storedPhotoFileName = spot.photoFileName;
        if (previousFileName && previousFileName !== spot.photoFileName) {
          await photos.remove(previousFileName).catch(ignoreFileError);
        }
      }
    }

    async function updateSpot(changes: Partial<ParkedSpot>): Promise<void> {
      const { spot } = getState();
      if (spot) {
        await saveSpot({ ...spot, ...changes });
      }
    }

    function createClearedSpot(spot: ParkedSpot, photoUri: string | null): ClearedSpot {
      async function deletePhoto(): Promise<void> {
        if (photoUri) {
          await photos.removeTemporary(photoUri).catch(ignoreFileError);
        }
      }

      async function restore(): Promise<void> {
        if (getState().spot) {
          return deletePhoto();
        }
        const photoFileName = photoUri && (await photos.save(photoUri).catch(ignoreFileError));
        await saveSpot({ ...spot, photoFileName });
      }

      return { restore, deletePhoto };
    }

    return {
      status: 'loading',
      spot: null,
      saveSpot,
      updateSpot,

      loadSpot: async () => {
        try {
          const spot = await records.readRecord(parkedSpotRecordType);
          storedPhotoFileName = spot?.photoFileName ?? null;
          setState({ status: 'ready', spot });
        } catch {
          setState({ status: 'failed' });
        }
      },

      attachPhoto: async temporaryUri => {
        const photoFileName = await photos.save(temporaryUri);
        const { spot } = getState();
        if (spot) {
          const checklistDone = setChecklistItem(spot.checklistDone, 'photo', true);
          await updateSpot({ photoFileName, checklistDone });
        }
      },

      clearSpot: async () => {
        const { spot } = getState();
        if (!spot) {
          return null;
        }
        setState({ spot: null });
        if (!(await records.removeRecord(parkedSpotRecordType))) {
          setState({ spot });
          return null;
        }
        storedPhotoFileName = null;
        // As a temporary file, the photo is also reclaimed if the app exits before it is deleted.
        const photoUri =
          spot.photoFileName &&
          (await photos.moveToTemporary(spot.photoFileName).catch(ignoreFileError));
        return createClearedSpot(spot, photoUri);
      },
    };
  });

  void store.getState().loadSpot();
  return store;
}

/** A missing or undeletable photo must not block a change to the spot itself. */
function ignoreFileError(): null {
  return null;
}
