import type { ReactNode } from 'react';
import { memo } from 'react';
import type { RowPosition } from '../../components/ListCardRow';
import { ListCardRow } from '../../components/ListCardRow';
import { Touchable } from '../../components/Touchable';
import type { ParkId } from '../../domain/parks';
import { useParksActions } from '../parks/ParksActions';
import type { WaitRowContentProps } from './WaitRowContent';
import { WaitRowContent } from './WaitRowContent';

export interface WaitRowProps extends WaitRowContentProps, RowPosition {
  parkId: ParkId;
  attractionId: string;
}

/** One row of a section's card. Its props are primitive or stable, so an unchanged row skips updates. */
export const WaitRow = memo(function WaitRowView({
  parkId,
  attractionId,
  isFirst,
  isLast,
  ...contentProps
}: WaitRowProps): ReactNode {
  const { openRide } = useParksActions();
  return (
    <ListCardRow isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={() => openRide({ parkId, attractionId, name: contentProps.name })}>
        <WaitRowContent {...contentProps} />
      </Touchable>
    </ListCardRow>
  );
});
