import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabList } from '../components/TabList';
import { useServices } from '../context/SessionContext';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { radii, shadows, TAB_BAR_HEIGHT } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';
import { PARKING_TAB_BAR_ROUTES } from './routes/parkingRoutes';
import { PARKS_TAB_BAR_ROUTES } from './routes/parksRoutes';
import { PRICES_TAB_BAR_ROUTES } from './routes/pricesRoutes';
import type { TabParamList } from './routes/rootRoutes';
import { SETTINGS_TAB_BAR_ROUTES } from './routes/settingsRoutes';
import { TabBarItem } from './TabBarItem';

const TAB_ICONS = { Parks: FerrisWheel, Prices: Tag, Parking: CarFront, Settings: Settings2 };

const ROUTES_WITH_TAB_BAR = new Set<string>([
  ...PARKS_TAB_BAR_ROUTES,
  ...PRICES_TAB_BAR_ROUTES,
  ...PARKING_TAB_BAR_ROUTES,
  ...SETTINGS_TAB_BAR_ROUTES,
]);

/** The floating pill. It hides under the keyboard and on screens with their own bottom action. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { device } = useServices();
  const bottomInsets = useBottomInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  const selectedRoute = state.routes[state.index];
  const screenName = selectedRoute && getFocusedRouteNameFromRoute(selectedRoute);
  if (isKeyboardVisible || (screenName && !ROUTES_WITH_TAB_BAR.has(screenName))) {
    return null;
  }

  function selectTab(route: { key: string; name: string }): void {
    device.playHaptic('selection');
    // The selected tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route.key !== selectedRoute?.key) {
      navigation.navigate(route.name);
    }
  }

  return (
    <TabList style={[styles.bar, { bottom: bottomInsets.screen }]}>
      {state.routes.map(route => {
        const name = route.name as keyof TabParamList;
        return (
          <TabBarItem
            key={route.key}
            icon={TAB_ICONS[name]}
            label={t(`common.tabs.${name}`)}
            isSelected={route === selectedRoute}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </TabList>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    height: TAB_BAR_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.floatingSurface,
    boxShadow: shadows.floating,
  },
}));
