import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ParkingStackParamList } from './parkingRoutes';
import type { ParksStackParamList } from './parksRoutes';
import type { PricesStackParamList } from './pricesRoutes';
import type { SettingsStackParamList } from './settingsRoutes';

export type TabParamList = {
  Parks: NavigatorScreenParams<ParksStackParamList> | undefined;
  Prices: NavigatorScreenParams<PricesStackParamList> | undefined;
  Parking: NavigatorScreenParams<ParkingStackParamList> | undefined;
  Settings: NavigatorScreenParams<SettingsStackParamList> | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  HomeCountry: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Party: undefined;
  Pass: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
