import CameraIcon from 'lucide-react-native/icons/camera';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraBlocker } from '../../hooks/useCamera';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const ACTION_ICONS = { undetermined: CameraIcon, denied: Settings2, unavailable: RefreshCw };

export interface CameraBlockedStateProps {
  blocker: CameraBlocker;
  /** Explains what the permission is for. */
  permissionMessage: string;
  onResolve: () => void;
  /** A way to continue without the camera. */
  children?: ReactNode;
}

/** Explains why there is no camera image, and offers the step that brings it back. */
export function CameraBlockedState({
  blocker,
  permissionMessage,
  onResolve,
  children,
}: CameraBlockedStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="cameraDenied"
      title={t(`prices.camera.${blocker}.title`)}
      message={
        blocker === 'unavailable' ? t('prices.camera.unavailableMessage') : permissionMessage
      }>
      <Button
        icon={ACTION_ICONS[blocker]}
        label={t(`prices.camera.${blocker}.action`)}
        onPress={onResolve}
      />
      {children}
    </EmptyState>
  );
}
