import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import type { AttractionCard } from '../../domain/conversation';
import { AttractionCardList } from './AttractionCardList';
import { AnswerBubble, AnswerHeader, QuestionBubble } from './Bubbles';

const EXAMPLE_CARDS = [
  { name: 'Dumbo the Flying Elephant', waitMinutes: 15 },
  { name: 'Mad Tea Party', waitMinutes: 10 },
].map((card): AttractionCard => ({
  ...card,
  attractionId: card.name,
  parkId: 'magic-kingdom',
  category: 'spinner',
  status: 'operating',
  minHeightInches: 0,
  isMeasurementNeeded: false,
}));

/** The exchange shown in the locked preview. */
export function AssistantExample(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <QuestionBubble text={t('parks.locked.assistant.question')} />
      <AnswerBubble>
        <AnswerHeader />
        <Text>{t('parks.locked.assistant.answer')}</Text>
        <AttractionCardList cards={EXAMPLE_CARDS} />
      </AnswerBubble>
    </>
  );
}
