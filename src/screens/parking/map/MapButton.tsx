import type { ReactNode } from 'react';
import type { IconButtonProps } from '../../../components/IconButton';
import { IconButton } from '../../../components/IconButton';

export function MapButton(props: IconButtonProps): ReactNode {
  return <IconButton variant="floating" size={48} {...props} />;
}
