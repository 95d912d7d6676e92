import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { spacing } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';

export interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  /** False gives the children the remaining height, without margins, for a list of their own. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of a screen: background, safe areas, keyboard avoidance and scrolling. */
export function Screen({
  header,
  footer,
  hasTabBar = false,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInsets = useBottomInsets();
  const bottomStyle = { paddingBottom: hasTabBar ? bottomInsets.tabBar : bottomInsets.screen };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, !footer && bottomStyle, contentStyle]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, !footer && bottomStyle, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, bottomStyle]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
}));
