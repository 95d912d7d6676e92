import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ParkingStackParamList } from '../routes/parkingRoutes';

const Stack = createNativeStackNavigator<ParkingStackParamList>();

function ParkingMapScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar>
      <ScreenHeader title={t('common.tabs.Parking')} />
    </Screen>
  );
}

export function ParkingStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ParkingMap" component={ParkingMapScreen} />
    </Stack.Navigator>
  );
}
