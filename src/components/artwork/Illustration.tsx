import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import { Artwork } from './Artwork';
import illustrations from './illustrations.json';

export type IllustrationName = keyof typeof illustrations;

export interface IllustrationProps {
  name: IllustrationName;
  width: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

export function Illustration({ name, ...frame }: IllustrationProps): ReactNode {
  return <Artwork xml={illustrations[name]} {...frame} />;
}
