export type PricesStackParamList = {
  Scanner: undefined;
};

/** The routes of this stack that show the tab bar. */
export const PRICES_TAB_BAR_ROUTES: (keyof PricesStackParamList)[] = ['Scanner'];
