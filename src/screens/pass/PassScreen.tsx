import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import type { Entitlement } from '../../domain/entitlement';
import { useEntitlement } from '../../hooks/useEntitlement';
import { spacing } from '../../theme/tokens';
import { AlwaysFreeNote } from './AlwaysFreeNote';
import { ApprovalFooter } from './ApprovalFooter';
import { ApprovalSteps } from './ApprovalSteps';
import { PassCard } from './PassCard';
import { PassFeatureList } from './PassFeatureList';
import { PurchaseFooter } from './PurchaseFooter';
import { RemainingDaysCard } from './RemainingDaysCard';
import { usePassActions } from './usePassActions';

/** Shows the pass's state and price, and buys, extends or restores it. */
export function PassScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const actions = usePassActions();
  const closeScreen = (): void => navigation.goBack();

  const header = (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={closeScreen} />
      <Button
        isSmall
        label={t('pass.restore.action')}
        variant="text"
        isLoading={actions.runningAction === 'restore'}
        isDisabled={actions.runningAction === 'buy'}
        style={styles.restoreButton}
        onPress={actions.restore}
      />
    </View>
  );
  if (entitlement === null) {
    return <Screen header={header}>{null}</Screen>;
  }
  const footer =
    entitlement.state === 'pending' ? (
      <ApprovalFooter actions={actions} onClose={closeScreen} />
    ) : (
      <PurchaseFooter entitlement={entitlement} actions={actions} />
    );

  return (
    <Screen header={header} footer={footer}>
      <PassCard entitlement={entitlement} />
      <PassDetails entitlement={entitlement} />
    </Screen>
  );
}

function PassDetails({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  switch (entitlement.state) {
    case 'none':
      return (
        <>
          <Title style={styles.heading}>{t('pass.offer.title')}</Title>
          <PassFeatureList state="none" />
          <AlwaysFreeNote />
        </>
      );
    case 'pending':
      return (
        <>
          <ApprovalSteps pendingSince={entitlement.pendingSince} />
          <AlwaysFreeNote />
        </>
      );
    case 'active':
      return (
        <>
          <RemainingDaysCard expiresAt={entitlement.expiresAt} />
          <PassFeatureList state="active" />
        </>
      );
    case 'expired':
      return (
        <>
          <View style={styles.heading}>
            <Title>{t('pass.expired.title')}</Title>
            <Text variant="bodySmall" color="textSecondary">
              {t('pass.expired.message')}
            </Text>
          </View>
          <PassFeatureList state="expired" />
        </>
      );
  }
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 6,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  restoreButton: { flexShrink: 1 },
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
