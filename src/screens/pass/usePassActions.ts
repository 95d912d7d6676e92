import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../components/toast/useToast';
import { useServices, useSessionResource } from '../../context/SessionContext';
import { deriveEntitlement, EMPTY_PURCHASE_HISTORY } from '../../domain/entitlement';
import type { EntitlementState } from '../../domain/entitlement';
import type { RefusalReason } from '../../platform/passStore/PassStore';
import { createPurchaseStore } from '../../storage/purchaseStore';

const RESTORE_MESSAGE_KEYS = {
  active: 'pass.restore.restored',
  pending: 'pass.restore.pending',
  expired: 'pass.restore.notFound',
  none: 'pass.restore.notFound',
} as const;

export type PassAction = 'buy' | 'restore' | 'checkApproval';

export interface PassActions extends Record<PassAction, () => void> {
  runningAction: PassAction | null;
  /** Why the latest action, if it was a purchase, did not succeed. */
  refusalReason: RefusalReason | null;
}

/** Runs the store actions of the Pass screen and reports their results. */
export function usePassActions(): PassActions {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const showToast = useToast();
  const purchaseStore = useSessionResource(createPurchaseStore);
  const { buy, restore, synchronize } = useStore(purchaseStore);

  function getEntitlementState(): EntitlementState {
    const history = purchaseStore.getState().history ?? EMPTY_PURCHASE_HISTORY;
    return deriveEntitlement(history, clock.getNow().getTime()).state;
  }

  async function buyPass(): Promise<RefusalReason | null> {
    const outcome = await buy();
    if (outcome.status === 'active') {
      device.playHaptic('success');
    }
    return outcome.status === 'refused' ? outcome.reason : null;
  }

  async function restorePurchases(): Promise<null> {
    const outcome = await restore();
    const isCancelled = outcome.status === 'refused' && outcome.reason === 'cancelled';
    const messageKey = isCancelled
      ? 'pass.restore.cancelled'
      : RESTORE_MESSAGE_KEYS[getEntitlementState()];
    showToast({ message: t(messageKey) });
    return null;
  }

  async function checkApproval(): Promise<null> {
    await synchronize();
    if (getEntitlementState() === 'pending') {
      showToast({ message: t('pass.pending.stillWaiting') });
    }
    return null;
  }

  const handlers = { buy: buyPass, restore: restorePurchases, checkApproval };
  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: (action: PassAction): Promise<RefusalReason | null> => handlers[action](),
    onError: () => showToast({ message: t('pass.unavailable.title'), isError: true }),
  });

  return {
    buy: () => mutate('buy'),
    restore: () => mutate('restore'),
    checkApproval: () => mutate('checkApproval'),
    runningAction: isPending ? variables : null,
    refusalReason: data ?? null,
  };
}
