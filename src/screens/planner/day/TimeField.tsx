import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../context/SessionContext';
import { formatTimeInput, parseTimeInput, stepTime } from '../../../domain/timeOfDay';
import { spacing } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';

const STEP_MINUTES = 15;
const FIRST_TIME = '12:00';

export interface TimeFieldProps {
  text: string;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
}

/** An optional time of day, typed or stepped by a quarter of an hour. */
export function TimeField({ text, errorMessage, onChangeText }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { uses24HourClock } = useServices().device;
  const time = parseTimeInput(text);
  const stepBy = (minutes: number): void =>
    onChangeText(formatTimeInput(time ? stepTime(time, minutes) : FIRST_TIME, uses24HourClock));
  return (
    <View style={styles.field}>
      <Text variant="label">{t('planner.editor.time')}</Text>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          variant="subtle"
          size={52}
          label={t('planner.editor.earlier')}
          onPress={() => stepBy(-STEP_MINUTES)}
        />
        <TextField
          isLabelHidden
          selectTextOnFocus
          label={t('planner.editor.time')}
          value={text}
          placeholder="--:--"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          containerStyle={styles.input}
          style={styles.text}
          onChangeText={onChangeText}
        />
        <IconButton
          icon={Plus}
          variant="subtle"
          size={52}
          label={t('planner.editor.later')}
          onPress={() => stepBy(STEP_MINUTES)}
        />
        <Button
          isSmall
          variant="outlined"
          label={t('planner.editor.noTime')}
          onPress={() => onChangeText('')}
        />
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  input: { flexGrow: 1, flexBasis: 122 },
  text: { fontFamily: fonts.monoBold, fontSize: 18, textAlign: 'center' },
});
