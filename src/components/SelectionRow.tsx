import type { ReactNode } from 'react';
import { useServices } from '../context/SessionContext';
import type { ListItemProps } from './ListItem';
import { ListItem } from './ListItem';
import { CheckboxMark, RadioMark, SwitchMark } from './SelectionMarks';

const marksByRole = { checkbox: CheckboxMark, radio: RadioMark, switch: SwitchMark };

export interface SelectionRowProps extends Omit<ListItemProps, 'onPress' | 'trailing'> {
  role: keyof typeof marksByRole;
  isChecked: boolean;
  /** Shown before the mark. */
  accessory?: ReactNode;
  onChange: (isChecked: boolean) => void;
}

/** A list row that is a switch, a checkbox or a radio button. */
export function SelectionRow({
  isChecked,
  accessory,
  onChange,
  ...itemProps
}: SelectionRowProps): ReactNode {
  const { device } = useServices();
  const Mark = marksByRole[itemProps.role];

  function toggleValue(): void {
    device.playHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <ListItem
      {...itemProps}
      aria-checked={isChecked}
      trailing={
        <>
          {accessory}
          <Mark isChecked={isChecked} />
        </>
      }
      onPress={toggleValue}
    />
  );
}
