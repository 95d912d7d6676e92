export type ParkingStackParamList = {
  ParkingMap: undefined;
};

/** The routes of this stack that show the tab bar. */
export const PARKING_TAB_BAR_ROUTES: (keyof ParkingStackParamList)[] = ['ParkingMap'];
