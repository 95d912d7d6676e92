import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

const SENT_ITEMS = [
  { name: 'question', icon: MessageCircle },
  { name: 'park', icon: MapPin },
  { name: 'party', icon: Users },
  { name: 'plan', icon: Route },
] as const;

export interface ConsentSheetProps {
  isOpen: boolean;
  onDecide: (isGranted: boolean) => void;
  /** Leaves the choice undecided. */
  onClose: () => void;
}

/** Names what goes to a language model, before the first question that could. */
export function ConsentSheet({ isOpen, onDecide, onClose }: ConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('assistant.consent.title')}
      footer={
        <>
          <Button label={t('assistant.consent.allow')} onPress={() => onDecide(true)} />
          <Button
            variant="outlined"
            label={t('assistant.consent.decline')}
            onPress={() => onDecide(false)}
          />
        </>
      }>
      <Text color="textSecondary">{t('assistant.consent.introduction')}</Text>
      {SENT_ITEMS.map(({ name, icon }) => (
        <View key={name} style={styles.item}>
          <IconTile icon={icon} size={36} />
          <Text variant="titleDense" style={styles.itemLabel}>
            {t(`assistant.consent.items.${name}`)}
          </Text>
        </View>
      ))}
      <Text variant="bodySmall" color="textSecondary">
        {t('assistant.consent.note')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  itemLabel: { flex: 1 },
});
