import Ruler from 'lucide-react-native/icons/ruler';
import Smile from 'lucide-react-native/icons/smile';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { convertHeight, HEIGHT_RANGES } from '../../../domain/height';
import { AGE_RULE } from '../../../domain/party';
import { useSetting } from '../../../hooks/useSettings';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { AgeStepper } from './AgeStepper';
import type { MemberDraft, PartyDraft } from './usePartyDraft';
import { isHeightInvalid } from './usePartyDraft';

export interface MemberCardProps {
  draft: PartyDraft;
  member: MemberDraft;
  /** The member's position in the party, from 1. */
  position: number;
  /** Shows an error also in a field that the user has not left yet. */
  areAllErrorsVisible: boolean;
}

/** One person's age and, for a child, an optional height. */
export function MemberCard(props: MemberCardProps): ReactNode {
  const { draft, member, position, areAllErrorsVisible } = props;
  const { t } = useTranslation();
  const [isAgeBlurred, setIsAgeBlurred] = useState(false);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RowLabel
          leading={<IconTile icon={member.isChild ? Smile : User} />}
          title={t(member.isChild ? 'settings.party.child' : 'settings.party.adult')}
          hint={t('settings.party.ageHint')}
        />
        <View style={styles.ageControls}>
          <AgeStepper
            member={member}
            position={position}
            onChangeText={ageText => {
              setIsAgeBlurred(false);
              draft.setAgeText(member.id, ageText);
            }}
            onBlur={() => setIsAgeBlurred(true)}
          />
          <IconButton
            icon={X}
            variant="plain"
            label={t('settings.party.remove', { position })}
            onPress={() => draft.removeMember(member.id)}
          />
        </View>
      </View>
      {member.age === null && (isAgeBlurred || areAllErrorsVisible) && (
        <FieldError message={t('settings.party.ageError', { max: AGE_RULE.max })} />
      )}
      {member.isChild && <HeightRow {...props} />}
    </Card>
  );
}

function HeightRow({ draft, member, position, areAllErrorsVisible }: MemberCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unit = useSetting('heightUnit');
  const [isFocused, setIsFocused] = useState(false);
  const { typography } = useTheme();
  const isErrorVisible = isHeightInvalid(member) && (!isFocused || areAllErrorsVisible);
  const otherUnit = unit === 'cm' ? 'in' : 'cm';
  const unitSymbol = t(`settings.party.unitSymbols.${unit}`);
  const otherUnitSymbol = t(`settings.party.unitSymbols.${otherUnit}`);
  const conversion =
    member.heightCm === null
      ? ''
      : ` · ${formatNumber(convertHeight(member.heightCm, otherUnit))} ${otherUnitSymbol}`;

  return (
    <View style={styles.heightSection}>
      <Divider />
      <View style={[styles.row, styles.heightRow]}>
        <RowLabel
          leading={
            <View style={styles.heightIcon}>
              <Icon icon={Ruler} color="textSecondary" />
            </View>
          }
          title={t('settings.party.height')}
          hint={t('settings.party.optional')}
        />
        <TextField
          isLabelHidden
          label={t('settings.party.heightLabel', { position })}
          inputMode="decimal"
          suffix={unitSymbol + conversion}
          value={member.heightText}
          errorMessage={
            isErrorVisible
              ? t('settings.party.heightError', { ...HEIGHT_RANGES[unit], unit: unitSymbol })
              : null
          }
          containerStyle={styles.heightField}
          style={{ fontFamily: typography.numeric.fontFamily }}
          onChangeText={heightText => draft.setHeightText(member.id, heightText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </View>
  );
}

interface RowLabelProps {
  leading: ReactNode;
  title: string;
  hint: string;
}

function RowLabel({ leading, title, hint }: RowLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      {leading}
      <View>
        <Text variant="titleSmall">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 14, paddingLeft: 14, paddingRight: spacing.xs },
  // The controls wrap below their label on a narrow screen.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  ageControls: { flexDirection: 'row', marginLeft: 'auto' },
  heightSection: { gap: spacing.md, paddingRight: 10 },
  heightRow: { alignItems: 'flex-start', columnGap: spacing.lg },
  heightIcon: { width: 40, height: 52, alignItems: 'center', justifyContent: 'center' },
  heightField: { flexGrow: 1, flexBasis: 186 },
});
