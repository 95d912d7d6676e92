import type { ReactNode } from 'react';
import { useExchangeRate } from '../../../hooks/useExchangeRate';
import { useSetting } from '../../../hooks/useSettings';
import type { PricesScreenProps } from '../../../navigation/routes/pricesRoutes';
import { ManualRateForm } from './ManualRateForm';

/** Changes a rate that the user typed earlier. */
export function ManualRateScreen({ navigation }: PricesScreenProps<'ManualRate'>): ReactNode {
  const { rate } = useExchangeRate(useSetting('currency'));
  return (
    <ManualRateForm
      initialRate={rate?.value}
      onBack={navigation.goBack}
      onDone={navigation.goBack}
    />
  );
}
