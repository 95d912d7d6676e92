import type { ReactNode } from 'react';
import type { FakePassStore, FakeStoreBehavior } from '../../../test/FakePassStore';
import { PanelSelect } from './PanelSelect';

const BEHAVIORS: Record<string, FakeStoreBehavior> = {
  Succeeds: 'active',
  'Needs approval': 'pending',
  Refused: 'declined',
  Cancelled: 'cancelled',
  'Three passes held': 'limit_reached',
  Unreachable: 'unavailable',
};

export interface StoreControlsProps {
  passStore: FakePassStore;
}

export function StoreControls({ passStore }: StoreControlsProps): ReactNode {
  function refundLatestPurchase(): void {
    const purchase = passStore.purchases.filter(({ status }) => status === 'purchased').pop();
    if (purchase) {
      passStore.refundPurchase(purchase.transactionId);
    }
  }

  return (
    <>
      <PanelSelect
        label="Store"
        options={BEHAVIORS}
        onChange={behavior => {
          passStore.behavior = behavior;
        }}
      />
      <label>
        Pending purchase
        <button onClick={() => passStore.approvePendingPurchases()}>Approve</button>
      </label>
      <label>
        Latest purchase
        <button onClick={refundLatestPurchase}>Refund</button>
      </label>
    </>
  );
}
