import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ParksHomeScreen } from '../../screens/parks/ParksHomeScreen';
import { DayScreen } from '../../screens/planner/day/DayScreen';
import { OptimizedDayScreen } from '../../screens/planner/day/OptimizedDayScreen';
import type { ParksStackParamList } from '../routes/parksRoutes';
import { useStackOptions } from '../useStackOptions';

const Stack = createNativeStackNavigator<ParksStackParamList>();

export function ParksStack(): ReactNode {
  const screenOptions = useStackOptions();
  const previewOptions = useStackOptions('slide_from_bottom');

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="ParksHome" component={ParksHomeScreen} />
      <Stack.Screen name="PlannerDay" component={DayScreen} />
      <Stack.Screen name="OptimizedDay" component={OptimizedDayScreen} options={previewOptions} />
    </Stack.Navigator>
  );
}
