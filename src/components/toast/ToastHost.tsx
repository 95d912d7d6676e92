import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ToastOptions } from './useToast';

const HEADER_HEIGHT = 72;
const INSTANT_ANIMATION = { type: 'timing', duration: 0 } as const;

const toastConfig: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<{ toast?: ToastOptions }>) =>
    isVisible && props.toast ? <ToastView {...props.toast} /> : null,
};

/** Draws toasts. A modal needs a host of its own, since it covers the app's. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { tabBar } = useBottomInsets();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isMotionReduced = useReducedMotion();
  const navigationBarHeight = Platform.OS === 'android' ? safeArea.bottom : 0;
  const keyboardInset = keyboardHeight > 0 ? keyboardHeight + navigationBarHeight : 0;

  // The library reads its offset only when a toast appears, and avoids the keyboard on iOS only.
  return (
    <View style={[styles.host, { bottom: tabBar + keyboardInset }]}>
      <Toast
        config={toastConfig}
        type="notice"
        position="bottom"
        topOffset={safeArea.top + HEADER_HEIGHT}
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
      />
    </View>
  );
}

function ToastView({ message, isError = false, action }: ToastOptions): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.toast}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="onInverseSurface" />
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}>
          <Text variant="label" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    minHeight: 52,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
