import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import {
  useAssistantState,
  useAvailability,
  useConversationState,
  useQuestionActions,
} from './useAssistant';
import { useQuickPrompts } from './useQuickPrompts';

/** The new-conversation action and the quick prompts, above the input of a started thread. */
export function QuickPromptRow(): ReactNode {
  const { t } = useTranslation();
  const prompts = useQuickPrompts();
  const isDisabled = useAvailability() !== 'available';
  const { askQuestion } = useQuestionActions();
  const stopAnswer = useAssistantState(state => state.stopAnswer);
  const clearConversation = useConversationState(state => state.clearConversation);
  const [isConfirming, setIsConfirming] = useState(false);

  function startNewConversation(): void {
    setIsConfirming(false);
    stopAnswer();
    clearConversation();
  }

  return (
    <>
      <ChipRow>
        <IconButton
          icon={SquarePen}
          variant="tonal"
          label={t('assistant.newConversation.label')}
          onPress={() => setIsConfirming(true)}
        />
        {prompts.map(({ icon, text }) => (
          <Chip
            key={text}
            icon={icon}
            label={text}
            disabled={isDisabled}
            style={isDisabled && styles.disabled}
            onPress={() => askQuestion({ text, isQuickPrompt: true })}
          />
        ))}
      </ChipRow>
      <ConfirmationSheet
        isOpen={isConfirming}
        icon={SquarePen}
        title={t('assistant.newConversation.title')}
        message={t('assistant.newConversation.message')}
        confirmLabel={t('assistant.newConversation.confirm')}
        onConfirm={startNewConversation}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.55 },
});
