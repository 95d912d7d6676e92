import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export interface ConfirmationSheetProps {
  isOpen: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onCancel}
      title={title}
      header={
        <View style={styles.header}>
          <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} size={48} />
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
        </View>
      }
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outlined" onPress={onCancel} />
        </>
      }>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
