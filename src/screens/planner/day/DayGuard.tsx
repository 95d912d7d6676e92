import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { Screen } from '../../../components/Screen';
import type { TripDay } from '../../../domain/trip';
import { useTripDay } from '../../../hooks/useTrip';
import type { PlannerParamList } from '../../../navigation/routes/plannerRoutes';
import { EntitlementGuard } from '../../pass/EntitlementGuard';

export interface DayGuardProps {
  dayId: string;
  renderDay: (day: TripDay) => ReactNode;
}

/** Renders a screen of one day, and leaves it when the day is deleted or the pass expires. */
export function DayGuard({ dayId, renderDay }: DayGuardProps): ReactNode {
  const day = useTripDay(dayId);
  return (
    <EntitlementGuard fallback={<PopToTop />}>
      {day ? renderDay(day) : <PopToTop />}
    </EntitlementGuard>
  );
}

function PopToTop(): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<PlannerParamList>>();
  useEffect(() => navigation.popToTop(), [navigation]);
  return <Screen>{null}</Screen>;
}
