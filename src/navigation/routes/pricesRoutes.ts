import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Why a scan gave no price. */
export type ScanFailure = 'noPrice' | 'offline' | 'timeout' | 'failed';

/** The prices on a tag, most likely first. */
export type Candidates = [number, ...number[]];

/** `photoUri` is the temporary photo of the tag, which is kept if the price is saved. */
export type PricesStackParamList = {
  Scanner: undefined;
  ConfirmPrice: { candidates: Candidates; photoUri: string };
  EnterPrice: { photoUri?: string; initialPrice?: number; failure?: ScanFailure };
  Breakdown: { tagPriceUsd: number; photoUri?: string };
  ManualRate: undefined;
  History: undefined;
};

export type PricesScreenProps<Name extends keyof PricesStackParamList> = NativeStackScreenProps<
  PricesStackParamList,
  Name
>;

/** The routes of this stack that show the tab bar. */
export const PRICES_TAB_BAR_ROUTES: (keyof PricesStackParamList)[] = ['Scanner', 'History'];
