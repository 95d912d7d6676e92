import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CreditsScreen } from '../../screens/settings/credits/CreditsScreen';
import { PrivacyPolicyScreen } from '../../screens/settings/privacy/PrivacyPolicyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { SettingsStackParamList } from '../routes/settingsRoutes';

const Stack = createNativeStackNavigator<SettingsStackParamList>();

export function SettingsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SettingsHome" component={SettingsScreen} />
      <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
