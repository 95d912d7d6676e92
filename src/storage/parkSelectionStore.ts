import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import { MINUTE_MS } from '../domain/duration';
import type { LocationFix } from '../domain/locationFix';
import type { ParkId } from '../domain/parks';
import { findParkAt, PARK_IDS } from '../domain/parks';
import type { RecordType } from './recordFormat';
import type { StoreDependencies } from './storeTypes';

/** A park is about 1 km across, and two of them share a border. */
const MAX_USABLE_ACCURACY_M = 300;
/** Long enough for an indoor queue without a fix. */
const MAX_DETECTION_AGE_MS = 90 * MINUTE_MS;

const parkChoiceSchema = z.object({
  isFollowingLocation: z.boolean(),
  /** The park while `isFollowingLocation` is false. */
  chosenParkId: z.enum(PARK_IDS).nullable(),
});

type ParkChoice = z.infer<typeof parkChoiceSchema>;

export const parkChoiceRecordType: RecordType<ParkChoice> = {
  name: 'parkChoice',
  version: 1,
  schema: parkChoiceSchema,
};

const DEFAULT_CHOICE: ParkChoice = { isFollowingLocation: true, chosenParkId: null };

export interface ParkSelectionState {
  /** Null until the record is read. */
  choice: ParkChoice | null;
  /** Held in memory only: the user's position is never stored. */
  detectedParkId: ParkId | null;
  hasCheckedLocation: boolean;
  /** Stops following the location. */
  choosePark: (parkId: ParkId | null) => void;
  followLocation: () => void;
  /** Applies a location check. Without a usable fix, a recent detection stays in force. */
  applyFix: (fix: LocationFix | null) => void;
  expireDetection: () => void;
  clearDetection: () => void;
}

export function selectParkId({ choice, detectedParkId }: ParkSelectionState): ParkId | null {
  return choice?.isFollowingLocation ? detectedParkId : (choice?.chosenParkId ?? null);
}

export function createParkSelectionStore({
  records,
  services: { clock },
}: StoreDependencies<'clock'>): StoreApi<ParkSelectionState> {
  let detectedAtMs = 0;

  const store = createStore<ParkSelectionState>((setState, getState) => {
    function saveChoice(choice: ParkChoice): void {
      setState({ choice });
      void records.writeRecord(parkChoiceRecordType, choice);
    }

    return {
      choice: null,
      detectedParkId: null,
      hasCheckedLocation: false,
      choosePark: chosenParkId => saveChoice({ isFollowingLocation: false, chosenParkId }),
      followLocation: () => saveChoice(DEFAULT_CHOICE),
      applyFix: fix => {
        if (fix && fix.accuracyM <= MAX_USABLE_ACCURACY_M) {
          detectedAtMs = clock.getNow().getTime();
          setState({ detectedParkId: findParkAt(fix) });
        }
        getState().expireDetection();
        setState({ hasCheckedLocation: true });
      },
      expireDetection: () => {
        if (clock.getNow().getTime() - detectedAtMs > MAX_DETECTION_AGE_MS) {
          setState({ detectedParkId: null });
        }
      },
      clearDetection: () => setState({ detectedParkId: null, hasCheckedLocation: false }),
    };
  });

  void records
    .readRecord(parkChoiceRecordType)
    .catch(() => null)
    .then(stored =>
      store.setState(({ choice }) => ({ choice: choice ?? stored ?? DEFAULT_CHOICE })),
    );
  return store;
}
