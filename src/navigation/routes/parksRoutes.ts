import type { PlannerParamList } from './plannerRoutes';

export type ParksStackParamList = PlannerParamList & {
  ParksHome: { segment?: 'assistant' | 'waits' | 'planner' } | undefined;
};

/** The routes of this stack that show the tab bar. */
export const PARKS_TAB_BAR_ROUTES: (keyof ParksStackParamList)[] = ['ParksHome'];
