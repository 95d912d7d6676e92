import type { ReactNode } from 'react';
import type { ParkId } from '../../domain/parks';
import { Artwork } from './Artwork';
import parkEmblems from './parkEmblems.json';

export interface ParkEmblemProps {
  parkId: ParkId;
  size: number;
  isRound?: boolean;
}

export function ParkEmblem({ parkId, size, isRound = false }: ParkEmblemProps): ReactNode {
  const borderRadius = isRound ? size / 2 : size * 0.28;
  return (
    <Artwork xml={parkEmblems[parkId]} width={size} height={size} borderRadius={borderRadius} />
  );
}
