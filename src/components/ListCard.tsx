import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CardProps } from './Card';
import { Card } from './Card';
import { DividedList } from './DividedList';

/** A card of rows with a divider between each pair. */
export function ListCard({ children, style, ...cardProps }: CardProps): ReactNode {
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
