import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ATTRACTION_ICONS } from '../../components/rides/attractionIcons';
import { useHeightLabel } from '../../components/rides/useHeightLabel';
import { WaitBadge } from '../../components/rides/WaitBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { AttractionCard } from '../../domain/conversation';
import { spacing } from '../../theme/tokens';

export interface AttractionCardListProps {
  cards: readonly AttractionCard[];
  /** Without it, the rows cannot be pressed. */
  onOpen?: (card: AttractionCard) => void;
}

/** The rides of an answer, with the server's own figures. */
export function AttractionCardList({ cards, onOpen }: AttractionCardListProps): ReactNode {
  if (cards.length === 0) {
    return null;
  }
  return (
    <View>
      <DividedList>
        {cards.map(card =>
          onOpen ? (
            <Touchable key={card.attractionId} onPress={() => onOpen(card)}>
              <CardRow card={card} />
            </Touchable>
          ) : (
            <CardRow key={card.attractionId} card={card} />
          ),
        )}
      </DividedList>
    </View>
  );
}

function CardRow({ card }: { card: AttractionCard }): ReactNode {
  const { t } = useTranslation();
  const getHeightLabel = useHeightLabel();
  return (
    <View style={styles.row}>
      <IconTile icon={ATTRACTION_ICONS[card.category]} tone={card.parkId} />
      <View style={styles.texts}>
        <Text variant="titleDense">{card.name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {getHeightLabel(card.minHeightInches)}
          {card.isMeasurementNeeded && (
            <Text variant="label" tone="warning">
              {` · ${t('assistant.measureFirst')}`}
            </Text>
          )}
        </Text>
      </View>
      <WaitBadge status={card.status} waitMinutes={card.waitMinutes} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: 1 },
});
