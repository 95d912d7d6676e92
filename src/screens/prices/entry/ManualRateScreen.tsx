import type { ReactNode } from 'react';
import type { PricesScreenProps } from '../../../navigation/routes/pricesRoutes';
import { ManualRateForm } from './ManualRateForm';

/** Replaces a rate that the user typed earlier. */
export function ManualRateScreen({ navigation }: PricesScreenProps<'ManualRate'>): ReactNode {
  return <ManualRateForm onBack={navigation.goBack} onDone={navigation.goBack} />;
}
