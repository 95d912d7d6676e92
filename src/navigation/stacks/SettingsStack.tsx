import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { SettingsStackParamList } from '../routes/settingsRoutes';

const Stack = createNativeStackNavigator<SettingsStackParamList>();

function SettingsHomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar>
      <ScreenHeader title={t('common.tabs.Settings')} />
    </Screen>
  );
}

export function SettingsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SettingsHome" component={SettingsHomeScreen} />
    </Stack.Navigator>
  );
}
