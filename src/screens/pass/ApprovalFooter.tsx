import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useSessionResource } from '../../context/SessionContext';
import { createPurchaseStore } from '../../storage/purchaseStore';
import type { PassActions } from './usePassActions';

export interface ApprovalFooterProps {
  actions: PassActions;
  onClose: () => void;
}

/** The actions of a purchase that awaits approval. */
export function ApprovalFooter({ actions, onClose }: ApprovalFooterProps): ReactNode {
  const { t } = useTranslation();
  // The App Store sends no event for a declined request, so the user can always send another.
  const canAskAgain = useStore(
    useSessionResource(createPurchaseStore),
    state => typeof state.history?.approvalRequestedAt === 'number',
  );

  return (
    <>
      <Button
        label={t('pass.pending.checkAgain')}
        icon={RefreshCw}
        isLoading={actions.runningAction === 'checkApproval'}
        onPress={actions.checkApproval}
      />
      <ButtonRow>
        {canAskAgain && (
          <Button
            label={t('pass.pending.askAgain')}
            variant="text"
            isLoading={actions.runningAction === 'buy'}
            onPress={actions.buy}
          />
        )}
        <Button label={t('pass.pending.notNow')} variant="text" onPress={onClose} />
      </ButtonRow>
    </>
  );
}
