import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CreditsScreen } from '../../screens/settings/credits/CreditsScreen';
import { PrivacyPolicyScreen } from '../../screens/settings/privacy/PrivacyPolicyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { SettingsStackParamList } from '../routes/settingsRoutes';
import { useStackOptions } from '../useStackOptions';

const Stack = createNativeStackNavigator<SettingsStackParamList>();

export function SettingsStack(): ReactNode {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SettingsHome" component={SettingsScreen} />
      <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
