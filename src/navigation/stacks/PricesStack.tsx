import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { PricesStackParamList } from '../routes/pricesRoutes';

const Stack = createNativeStackNavigator<PricesStackParamList>();

function ScannerScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar>
      <ScreenHeader title={t('common.tabs.Prices')} />
    </Screen>
  );
}

export function PricesStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Scanner" component={ScannerScreen} />
    </Stack.Navigator>
  );
}
