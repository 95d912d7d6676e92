import type { ReactNode } from 'react';
import { Suspense } from 'react';
import { useServices } from '../../context/SessionContext';
import type { CameraController } from '../../hooks/useCamera';

export interface CameraPreviewProps {
  controller: CameraController;
}

/** The live image, which fills its parent. */
export function CameraPreview({ controller }: CameraPreviewProps): ReactNode {
  const { camera } = useServices();
  return controller.viewProps ? (
    <Suspense>
      <camera.View {...controller.viewProps} />
    </Suspense>
  ) : null;
}
