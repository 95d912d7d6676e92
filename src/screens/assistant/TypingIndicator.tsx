import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { AnswerBubble, AnswerHeader } from './Bubbles';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;

/** Three pulsing dots, until an answer has its first text. */
export function TypingIndicator(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <AnswerBubble
      accessible
      role="progressbar"
      aria-label={t('assistant.input.placeholders.thinking')}
      style={styles.bubble}>
      <AnswerHeader>
        <View style={styles.dots}>
          {DOT_DELAYS_MS.map(delayMs => (
            <Dot key={delayMs} delayMs={delayMs} />
          ))}
        </View>
      </AnswerHeader>
    </AnswerBubble>
  );
}

function Dot({ delayMs }: { delayMs: number }): ReactNode {
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[useStyles().dot, pulseStyle]} />;
}

const useStyles = createUseStyles(({ colors }) => ({
  bubble: { alignSelf: 'flex-start' },
  dots: { flexDirection: 'row', gap: 4, marginLeft: 2 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
