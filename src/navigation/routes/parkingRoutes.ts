import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MapCamera } from '../../platform/map/map';

export type ParkingStackParamList = {
  ParkingMap: undefined;
  /** `adjust` moves the saved spot; the other reasons save a new one. */
  PinSpot: { reason: 'manual' | 'timeout' | 'adjust'; camera: MapCamera };
  Checklist: undefined;
  ParkedSpot: undefined;
  RiskZone: { zoneId: string };
};

export type ParkingScreenProps<Name extends keyof ParkingStackParamList> = NativeStackScreenProps<
  ParkingStackParamList,
  Name
>;

/** The routes of this stack that show the tab bar. */
export const PARKING_TAB_BAR_ROUTES: (keyof ParkingStackParamList)[] = ['ParkingMap'];
