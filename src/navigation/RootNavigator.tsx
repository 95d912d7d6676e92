import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useSetting } from '../hooks/useSettings';
import { HomeCountryScreen } from '../screens/onboarding/HomeCountryScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PassScreen } from '../screens/pass/PassScreen';
import { PartyScreen } from '../screens/settings/party/PartyScreen';
import { useTheme } from '../theme/useTheme';
import type { RootStackParamList } from './routes/rootRoutes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const isOnboarded = useSetting('onboarded');
  const screenOptions = useStackOptions();
  const passOptions = useStackOptions('slide_from_bottom');
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={screenOptions}>
        {isOnboarded ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Party" component={PartyScreen} />
            {/* Not a native modal, which iOS would present above the toasts. */}
            <Stack.Screen name="Pass" component={PassScreen} options={passOptions} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="HomeCountry" component={HomeCountryScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
