import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ParksHomeScreen } from '../../screens/parks/ParksHomeScreen';
import { DayScreen } from '../../screens/planner/day/DayScreen';
import { OptimizedDayScreen } from '../../screens/planner/day/OptimizedDayScreen';
import type { ParksStackParamList } from '../routes/parksRoutes';

const Stack = createNativeStackNavigator<ParksStackParamList>();

export function ParksStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ParksHome" component={ParksHomeScreen} />
      <Stack.Screen name="PlannerDay" component={DayScreen} />
      <Stack.Screen
        name="OptimizedDay"
        component={OptimizedDayScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  );
}
