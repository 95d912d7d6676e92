import type { PlannerParamList } from './plannerRoutes';

export const PARKS_SEGMENTS = ['assistant', 'waits', 'planner'] as const;

export type ParksSegment = (typeof PARKS_SEGMENTS)[number];

export type ParksStackParamList = PlannerParamList & {
  ParksHome: { segment?: ParksSegment } | undefined;
};

/** The routes of this stack that show the tab bar. */
export const PARKS_TAB_BAR_ROUTES: (keyof ParksStackParamList)[] = ['ParksHome'];
