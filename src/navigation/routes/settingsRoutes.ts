export type SettingsStackParamList = {
  SettingsHome: undefined;
};

/** The routes of this stack that show the tab bar. */
export const SETTINGS_TAB_BAR_ROUTES: (keyof SettingsStackParamList)[] = ['SettingsHome'];
