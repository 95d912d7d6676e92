import type { ReactNode } from 'react';
import { useRegionNames } from '../../i18n/useRegionNames';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export interface CurrencyTileProps {
  currency: string;
}

/** A currency's symbol on a tile. */
export function CurrencyTile({ currency }: CurrencyTileProps): ReactNode {
  const { getCurrencySymbol } = useRegionNames();
  return (
    <IconTile>
      <Text aria-hidden adjustsFontSizeToFit numberOfLines={1} variant="label" tone="primary">
        {getCurrencySymbol(currency)}
      </Text>
    </IconTile>
  );
}
