import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSessionResource } from '../../context/SessionContext';
import { MAX_QUESTION_LENGTH } from '../../domain/conversation';
import { countCharacters } from '../../domain/textLength';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useFormatters } from '../../i18n/useFormatters';
import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../theme/tokens';
import { getVariantMaxFontScale } from '../../theme/typography';
import { createUseStyles, useTheme } from '../../theme/useTheme';
import { createAssistantStore } from './assistantStore';
import { ConsentSheet } from './ConsentSheet';
import { useAvailability, useQuestionActions, useRemainingQuestionCount } from './useAssistant';

const LOW_QUESTION_COUNT = 5;

/**
 * The question input. It is uncontrolled and has no `maxLength`, because either one breaks the
 * composition of Japanese text on iOS. The length is checked on send.
 */
export function Composer(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatNumber } = useFormatters();
  const store = useSessionResource(createAssistantStore);
  const { setDraft, stopAnswer } = store.getState();
  const availability = useAvailability();
  const remainingCount = useRemainingQuestionCount() ?? Infinity;
  const { askQuestion } = useQuestionActions();
  const aiConsent = useSetting('aiConsent');
  const updateSettings = useUpdateSettings();
  const inputRef = useRef<TextInput>(null);
  const [initialDraft] = useState(store.getState().draft);
  const [refusedLength, setRefusedLength] = useState<number | null>(null);
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const isBusy = availability === 'thinking' || availability === 'answering';
  const isBlocked = availability === 'offline' || availability === 'limited';

  function sendDraft(): void {
    const text = store.getState().draft.trim();
    if (text && askQuestion({ text, isQuickPrompt: false })) {
      setDraft('');
      inputRef.current?.clear();
    }
  }

  function submitDraft(): void {
    const length = countCharacters(store.getState().draft);
    if (length > MAX_QUESTION_LENGTH) {
      setRefusedLength(length);
    } else if (length > 0) {
      Keyboard.dismiss();
      if (aiConsent === 'undecided') {
        setIsAskingConsent(true);
      } else {
        sendDraft();
      }
    }
  }

  function applyConsent(isGranted: boolean): void {
    setIsAskingConsent(false);
    void updateSettings({ aiConsent: isGranted ? 'granted' : 'declined' });
    sendDraft();
  }

  return (
    <>
      {refusedLength !== null && (
        <FieldError
          message={t('assistant.input.tooLong', {
            length: formatNumber(refusedLength),
            limit: formatNumber(MAX_QUESTION_LENGTH),
          })}
        />
      )}
      {remainingCount > 0 && remainingCount <= LOW_QUESTION_COUNT && (
        <Text isCentered variant="caption" tone="warning">
          {t('assistant.limit.remaining', { count: remainingCount })}
        </Text>
      )}
      <View style={[styles.field, isBlocked ? styles.blockedField : styles.raisedField]}>
        <TextInput
          multiline
          // Makes the return key send instead of adding a line.
          blurOnSubmit
          ref={inputRef}
          aria-label={t('assistant.input.label')}
          aria-disabled={isBlocked}
          defaultValue={initialDraft}
          editable={!isBlocked}
          enterKeyHint="send"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={getVariantMaxFontScale('body')}
          placeholder={t(`assistant.input.placeholders.${availability}`)}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          style={styles.input}
          onChangeText={text => {
            setDraft(text);
            setRefusedLength(null);
          }}
          onSubmitEditing={submitDraft}
        />
        {isBusy ? (
          <Touchable
            aria-label={t('assistant.input.stop')}
            style={styles.stop}
            onPress={stopAnswer}>
            <View style={styles.stopMark} />
          </Touchable>
        ) : (
          <IconButton
            icon={ArrowUp}
            label={t('assistant.input.send')}
            variant={isBlocked ? 'plain' : 'primary'}
            isDisabled={isBlocked}
            onPress={submitDraft}
          />
        )}
      </View>
      <ConsentSheet
        isOpen={isAskingConsent}
        onDecide={applyConsent}
        onClose={() => setIsAskingConsent(false)}
      />
    </>
  );
}

const useStyles = createUseStyles(({ colors, typography }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: spacing.screen,
    borderRadius: 28,
  },
  raisedField: { backgroundColor: colors.surface, boxShadow: shadows.card },
  blockedField: { backgroundColor: colors.surfaceContainer },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: 124,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  stop: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  stopMark: { width: 14, height: 14, borderRadius: 4, backgroundColor: colors.onInverseSurface },
}));
