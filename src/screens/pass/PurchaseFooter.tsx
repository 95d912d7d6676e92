import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { Entitlement } from '../../domain/entitlement';
import { PASS_DURATION_MS } from '../../domain/entitlement';
import { usePassProduct } from '../../hooks/usePassProduct';
import { useFormatters } from '../../i18n/useFormatters';
import type { PassActions } from './usePassActions';

export interface PurchaseFooterProps {
  entitlement: Entitlement;
  actions: PassActions;
}

/** The button that buys or extends the pass, or the reason why it is not for sale. */
export function PurchaseFooter({ entitlement, actions }: PurchaseFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: product, isError, isFetching, refetch } = usePassProduct();
  const { refusalReason, runningAction } = actions;
  const activePass = entitlement.state === 'active' ? entitlement : null;

  if (activePass && activePass.pendingSince !== null) {
    return (
      <Banner
        icon={Hourglass}
        title={t('pass.pending.title')}
        message={t('pass.pending.extension')}
      />
    );
  }
  if (activePass && refusalReason === 'limit_reached') {
    return (
      <Banner
        icon={CircleAlert}
        title={t('pass.purchase.limitTitle')}
        message={t('pass.purchase.limitMessage', {
          date: formatDate(new Date(activePass.expiresAt)),
        })}
      />
    );
  }
  if (!product && isError) {
    return (
      <>
        <Banner
          icon={CloudOff}
          title={t('pass.unavailable.title')}
          message={t('pass.unavailable.message')}
        />
        <Button
          label={t('common.retry')}
          icon={RefreshCw}
          variant={activePass ? 'outlined' : 'primary'}
          isLoading={isFetching}
          onPress={() => void refetch()}
        />
      </>
    );
  }

  const isRefused = refusalReason === 'declined' || refusalReason === 'limit_reached';
  const isPurchasing = runningAction === 'buy';
  const offerLabel = t(activePass ? 'pass.active.extend' : 'pass.offer.buy');
  const actionLabel = isRefused ? t('pass.purchase.tryAgain') : offerLabel;
  const pricedLabel = product ? `${actionLabel} · ${product.displayPrice}` : actionLabel;
  const terms = activePass
    ? t('pass.active.extendsTo', {
        date: formatDate(new Date(activePass.expiresAt + PASS_DURATION_MS)),
      })
    : t('pass.offer.terms');

  return (
    <>
      {refusalReason === 'cancelled' && (
        <Banner icon={Info} tone="neutral" title={t('pass.purchase.cancelled')} />
      )}
      {isRefused && <Banner icon={CircleAlert} tone="error" title={t('pass.purchase.refused')} />}
      <Button
        label={isPurchasing ? t('pass.purchase.inProgress') : pricedLabel}
        variant={activePass ? 'outlined' : 'primary'}
        isLoading={isPurchasing}
        isDisabled={!product || runningAction === 'restore'}
        onPress={actions.buy}
      />
      {!isRefused && (
        <Text isCentered variant="bodySmall" color="textSecondary">
          {terms}
        </Text>
      )}
    </>
  );
}
