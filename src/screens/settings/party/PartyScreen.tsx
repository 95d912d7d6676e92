import { useNavigation, usePreventRemove } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/toast/useToast';
import { MAX_PARTY_SIZE } from '../../../domain/party';
import { useSetting } from '../../../hooks/useSettings';
import { spacing } from '../../../theme/tokens';
import { MemberCard } from './MemberCard';
import { usePartyDraft } from './usePartyDraft';

const INITIAL_ADULT_AGE = 35;
const INITIAL_CHILD_AGE = 8;
const HEIGHT_UNITS = ['cm', 'in'] as const;

/** Edits the party's ages and heights. Valid changes are stored as they are made. */
export function PartyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const heightUnit = useSetting('heightUnit');
  const draft = usePartyDraft();
  const [areAllErrorsVisible, setAreAllErrorsVisible] = useState(false);
  const { members } = draft;
  const closeScreen = (): void => navigation.goBack();

  usePreventRemove(!draft.isValid, () => {
    setAreAllErrorsVisible(true);
    showToast({ message: t('settings.party.fixErrors'), isError: true });
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.party.title')}
          caption={
            members.length > 0 ? t('settings.party.count', { count: members.length }) : undefined
          }
          onBack={closeScreen}
        />
      }
      footer={<Button label={t('common.done')} onPress={closeScreen} />}>
      <Text color="textSecondary" style={styles.introduction}>
        {t('settings.party.introduction')}
      </Text>
      {members.length === 0 && (
        <Card style={styles.emptyCard}>
          <IconTile icon={Users} size={56} />
          <Text isCentered role="heading" variant="titleMedium">
            {t('settings.party.emptyTitle')}
          </Text>
          <Text isCentered variant="bodySmall" color="textSecondary">
            {t('settings.party.emptyMessage')}
          </Text>
        </Card>
      )}
      {members.map((member, index) => (
        <MemberCard
          key={member.id}
          draft={draft}
          member={member}
          position={index + 1}
          areAllErrorsVisible={areAllErrorsVisible}
        />
      ))}
      {members.length < MAX_PARTY_SIZE ? (
        <ButtonRow>
          <Button
            icon={UserPlus}
            label={t('settings.party.addAdult')}
            variant="outlined"
            onPress={() => draft.addMember(INITIAL_ADULT_AGE)}
          />
          <Button
            icon={UserPlus}
            label={t('settings.party.addChild')}
            variant="outlined"
            onPress={() => draft.addMember(INITIAL_CHILD_AGE)}
          />
        </ButtonRow>
      ) : (
        <Text isCentered variant="bodySmall" color="textSecondary">
          {t('settings.party.limit', { max: MAX_PARTY_SIZE })}
        </Text>
      )}
      {members.some(member => member.isChild) && (
        <SegmentedControl
          segments={HEIGHT_UNITS.map(value => ({
            value,
            label: t(`settings.party.unitNames.${value}`),
          }))}
          value={heightUnit}
          onChange={draft.setHeightUnit}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
  emptyCard: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
});
