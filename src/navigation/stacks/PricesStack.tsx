import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BreakdownScreen } from '../../screens/prices/breakdown/BreakdownScreen';
import { EnterPriceScreen } from '../../screens/prices/entry/EnterPriceScreen';
import { ManualRateScreen } from '../../screens/prices/entry/ManualRateScreen';
import { HistoryScreen } from '../../screens/prices/history/HistoryScreen';
import { ConfirmPriceScreen } from '../../screens/prices/scanner/ConfirmPriceScreen';
import { ScannerScreen } from '../../screens/prices/scanner/ScannerScreen';
import type { PricesStackParamList } from '../routes/pricesRoutes';
import { useStackOptions } from '../useStackOptions';

const Stack = createNativeStackNavigator<PricesStackParamList>();

export function PricesStack(): ReactNode {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="ConfirmPrice" component={ConfirmPriceScreen} />
      <Stack.Screen name="EnterPrice" component={EnterPriceScreen} />
      <Stack.Screen name="Breakdown" component={BreakdownScreen} />
      <Stack.Screen name="ManualRate" component={ManualRateScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
    </Stack.Navigator>
  );
}
