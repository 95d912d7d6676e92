import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import type { WaitFilter } from '../../domain/waitBoard';
import { WAIT_FILTERS } from '../../domain/waitBoard';
import { MAX_SHORT_WAIT_MINUTES } from '../../domain/waits';
import { useParty } from '../../hooks/useParty';

export interface WaitFilterRowProps {
  filter: WaitFilter;
  onChange: (filter: WaitFilter) => void;
}

export const WaitFilterRow = memo(function WaitFilterRowView({
  filter,
  onChange,
}: WaitFilterRowProps): ReactNode {
  const { t } = useTranslation();
  const hasParty = useParty().length > 0;
  return (
    <ChipRow>
      {WAIT_FILTERS.filter(item => item !== 'party' || hasParty).map(item => (
        <Chip
          key={item}
          variant="filter"
          label={t(`waits.filters.${item}`, { minutes: MAX_SHORT_WAIT_MINUTES })}
          isSelected={item === filter}
          onPress={() => onChange(item)}
        />
      ))}
    </ChipRow>
  );
});
