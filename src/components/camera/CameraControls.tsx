import type { LucideIcon } from 'lucide-react-native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CameraController } from '../../hooks/useCamera';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface CameraControlsProps {
  controller: CameraController;
  onShutterPress: () => void;
  /** Turns the shutter into a cancel button. */
  cancelAction?: { label: string; onPress: () => void };
  /** A `CameraSideButton`, opposite the torch. */
  trailing?: ReactNode;
}

/** The torch and the shutter. */
export function CameraControls({
  controller,
  onShutterPress,
  cancelAction,
  trailing,
}: CameraControlsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {controller.hasTorch && (
          <CameraSideButton
            icon={Flashlight}
            label={t('prices.camera.torch')}
            isChecked={controller.isTorchOn}
            onPress={controller.toggleTorch}
          />
        )}
      </View>
      <Touchable
        aria-label={cancelAction?.label ?? t('prices.camera.takePhoto')}
        disabled={!controller.isReady}
        style={styles.shutterRing}
        onPress={cancelAction?.onPress ?? onShutterPress}>
        <View style={[styles.shutter, (cancelAction || !controller.isReady) && styles.idleShutter]}>
          {cancelAction && <Icon icon={X} size={26} />}
        </View>
      </Touchable>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

export interface CameraSideButtonProps {
  icon: LucideIcon;
  label: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

export function CameraSideButton({
  icon,
  label,
  isChecked,
  onPress,
}: CameraSideButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      style={styles.sideButton}
      onPress={onPress}>
      <View style={[styles.sideIcon, isChecked && styles.checkedSideIcon]}>
        <Icon icon={icon} size={22} color={isChecked ? 'brandSurface' : 'textPrimary'} />
      </View>
      <Text isCentered variant="label">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  side: { flex: 1, paddingTop: spacing.md },
  sideButton: { alignItems: 'center', gap: 6 },
  sideIcon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceContainer,
  },
  checkedSideIcon: { backgroundColor: colors.highlight },
  shutterRing: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.primary,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  idleShutter: { backgroundColor: colors.surfaceContainer },
}));
