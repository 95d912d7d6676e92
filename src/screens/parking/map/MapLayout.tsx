import type { ReactNode } from 'react';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import type { MapViewProps } from '../../../platform/map/map';
import { radii, shadows, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import type { DrawerHandleProps } from './DrawerHandle';
import { DrawerHandle } from './DrawerHandle';
import { StatusBarFade } from './StatusBarFade';

const MIN_MAP_HEIGHT = 72;
const TYPICAL_DRAWER_HEIGHT = 240;

export interface MapLayoutProps {
  /** Receives the heights that the header and the drawer cover. */
  renderMap: (padding: MapViewProps['padding']) => ReactNode;
  header?: ReactNode;
  /** Buttons that float above the drawer's right corner. */
  mapButtons?: ReactNode;
  handle?: DrawerHandleProps;
  /** Stays below the drawer's scrolling content, and above the keyboard. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  /** The height of the map that stays visible below the header, however long the content is. */
  minMapHeight?: number;
  children: ReactNode;
}

/** A full-bleed map under floating controls and a bottom drawer that is as tall as its content. */
export function MapLayout({
  renderMap,
  header,
  mapButtons,
  handle,
  footer,
  hasTabBar = false,
  minMapHeight = MIN_MAP_HEIGHT,
  children,
}: MapLayoutProps): ReactNode {
  const styles = useStyles();
  const safeAreaTop = useSafeAreaInsets().top;
  const bottomInsets = useBottomInsets();
  const [headerHeight, setHeaderHeight] = useState(safeAreaTop);
  const [drawerHeight, setDrawerHeight] = useState(TYPICAL_DRAWER_HEIGHT);

  return (
    <View style={styles.screen}>
      {renderMap({ top: headerHeight, bottom: drawerHeight })}
      <StatusBarFade height={safeAreaTop + spacing.xl} />
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View
          style={[styles.header, { paddingTop: safeAreaTop + spacing.md }]}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
          {header}
        </View>
        <View style={[styles.mapArea, { minHeight: minMapHeight }]}>{mapButtons}</View>
        <View
          style={[
            styles.drawer,
            { paddingBottom: hasTabBar ? bottomInsets.tabBar : bottomInsets.screen },
          ]}
          onLayout={event => setDrawerHeight(event.nativeEvent.layout.height)}>
          {handle ? <DrawerHandle {...handle} /> : <View style={styles.topSpace} />}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  mapArea: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: 14,
    pointerEvents: 'box-none',
  },
  drawer: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  topSpace: { height: 21 },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: 2 },
  footer: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.md },
}));
