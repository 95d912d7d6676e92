import type { ReactNode } from 'react';
import { Children, Fragment, isValidElement } from 'react';
import { Divider } from './Divider';

export interface DividedListProps {
  children: ReactNode;
}

/** Renders its children with a divider between each pair. */
export function DividedList({ children }: DividedListProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return rows.map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}
