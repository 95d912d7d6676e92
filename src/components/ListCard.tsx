import type { ReactNode } from 'react';
import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CardProps } from './Card';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. */
export function ListCard({ children, style, ...cardProps }: CardProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
