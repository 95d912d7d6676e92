import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ChecklistScreen } from '../../screens/parking/ChecklistScreen';
import { ParkedSpotScreen } from '../../screens/parking/ParkedSpotScreen';
import { ParkingMapScreen } from '../../screens/parking/ParkingMapScreen';
import { PinSpotScreen } from '../../screens/parking/PinSpotScreen';
import { RiskZoneScreen } from '../../screens/parking/RiskZoneScreen';
import type { ParkingStackParamList } from '../routes/parkingRoutes';
import { useStackOptions } from '../useStackOptions';

const Stack = createNativeStackNavigator<ParkingStackParamList>();

export function ParkingStack(): ReactNode {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="ParkingMap" component={ParkingMapScreen} />
      <Stack.Screen name="ParkedSpot" component={ParkedSpotScreen} />
      {/* One map fades into the next. iOS must not read a drag on a map as a swipe back. */}
      <Stack.Group screenOptions={{ animation: 'fade', fullScreenGestureEnabled: false }}>
        <Stack.Screen name="PinSpot" component={PinSpotScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="RiskZone" component={RiskZoneScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
