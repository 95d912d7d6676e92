import type { ReactNode } from 'react';
import { useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { motion } from '../../theme/motion';
import { radii, shadows, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { SheetHandle } from './SheetHandle';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

export interface SheetFrameProps {
  isOpen: boolean;
  isFullHeight: boolean;
  onClose: () => void;
  /** Dragging the header down closes the sheet. */
  header: ReactNode;
  children: ReactNode;
}

/** The scrim and the sliding panel of a sheet. */
export function SheetFrame({
  isOpen,
  isFullHeight,
  onClose,
  header,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInsets = useBottomInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, isMotionReduced ? motion.fade : motion.sheet));
  }, [isMotionReduced, isOpen, progress]);

  const panGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, motion.sheet));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideDistance = isMotionReduced ? 0 : height;
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * slideDistance + dragOffset.get() }],
  }));

  return (
    <GestureHandlerRootView style={[styles.root, !isOpen && styles.closing]}>
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable tabIndex={-1} style={styles.root} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.viewport, { paddingTop: top + spacing.xl }]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom: bottomInsets.screen },
            panelStyle,
          ]}>
          <GestureDetector gesture={panGesture}>
            <View collapsable={false}>
              <SheetHandle />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  viewport: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  fullHeight: { flex: 1 },
}));
