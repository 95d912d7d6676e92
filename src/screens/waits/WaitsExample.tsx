import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { WaitRowContent } from './WaitRowContent';

const EXAMPLE_PARTY = [
  { age: 38, heightCm: null },
  { age: 36, heightCm: null },
  { age: 9, heightCm: 132 },
  { age: 5, heightCm: 108 },
];

const EXAMPLE_RIDES = [
  { name: 'Mad Tea Party', category: 'spinner', minHeightInches: 0, waitMinutes: 10 },
  { name: 'The Barnstormer', category: 'coaster', minHeightInches: 35, waitMinutes: 25 },
  { name: 'Space Mountain', category: 'coaster', minHeightInches: 44, waitMinutes: 55 },
  { name: 'Seven Dwarfs Mine Train', category: 'coaster', minHeightInches: 38, waitMinutes: 80 },
] as const;

/** The rows shown in the locked preview. */
export function WaitsExample(): ReactNode {
  return (
    <ListCard>
      {EXAMPLE_RIDES.map(({ name, waitMinutes, ...attraction }) => (
        <WaitRowContent
          key={name}
          name={name}
          status="operating"
          waitMinutes={waitMinutes}
          attraction={{ ...attraction, kind: 'ride', maxHeightInches: null }}
          party={EXAMPLE_PARTY}
        />
      ))}
    </ListCard>
  );
}
