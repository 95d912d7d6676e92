import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import type { ListItemProps } from '../../components/ListItem';
import { ListItem } from '../../components/ListItem';

export interface SettingsRowProps extends ListItemProps {
  icon: LucideIcon;
}

/** A row that opens a picker or a screen. */
export function SettingsRow({ icon, ...itemProps }: SettingsRowProps): ReactNode {
  return <ListItem hasChevron leading={<Icon icon={icon} tone="primary" />} {...itemProps} />;
}
