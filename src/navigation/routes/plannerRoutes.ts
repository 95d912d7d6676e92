import type { ItemOrder } from '../../api/plannerApi';

export type PlannerParamList = {
  PlannerDay: { dayId: string };
  OptimizedDay: { dayId: string; itemOrder: ItemOrder };
};
