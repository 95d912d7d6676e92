import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/SessionContext';
import { applyKey, BACKSPACE_KEY, DECIMAL_KEY } from '../../../domain/keypad';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useFormatters } from '../../../i18n/useFormatters';
import { MIN_TOUCH_TARGET, radii, shadows } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', BACKSPACE_KEY],
];

export interface KeypadProps {
  /** A state setter. Its identity is stable, so the keys do not re-render on a press. */
  setText: (update: (text: string) => string) => void;
}

/** A numeric keypad. Holding the backspace key clears the text. */
export const Keypad = memo(function KeypadView({ setText }: KeypadProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { device } = useServices();
  const { decimalSeparator } = useFormatters();
  const isShortScreen = useIsShortScreen();
  const controlLabels: Record<string, string | undefined> = {
    [DECIMAL_KEY]: t('prices.keypad.decimalSeparator'),
    [BACKSPACE_KEY]: t('prices.keypad.backspace'),
  };

  function pressKey(key: string): void {
    device.playHaptic('selection');
    setText(text => applyKey(text, key));
  }

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map(keys => (
        <View key={keys.join()} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={controlLabels[key]}
              style={[
                styles.key,
                isShortScreen && styles.shortKey,
                !controlLabels[key] && styles.digitKey,
              ]}
              onLongPress={key === BACKSPACE_KEY ? () => setText(() => '') : undefined}
              onPress={() => pressKey(key)}>
              {key === BACKSPACE_KEY ? (
                <Icon icon={Delete} size={24} />
              ) : (
                <Text variant="titleLarge">{key === DECIMAL_KEY ? decimalSeparator : key}</Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  keypad: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  shortKey: { height: MIN_TOUCH_TARGET },
  digitKey: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
