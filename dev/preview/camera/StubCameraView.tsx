import type { CSSProperties, ReactElement } from 'react';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { CameraViewProps } from '../../../src/platform/camera/camera';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE } from '../../../src/platform/camera/camera';
import { drawSampleTag, SAMPLE_TAGS } from './sampleTags';

function drawPickedImage(context: CanvasRenderingContext2D, image: ImageBitmap): void {
  const { width, height } = context.canvas;
  const scale = Math.min(width / image.width, height / image.height);
  context.reset();
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.scale(scale, scale);
  context.drawImage(image, -image.width / 2, -image.height / 2);
}

/** Stands in for the camera with a canvas that shows a sample tag or a picked image file. */
export function StubCameraView({ ref, isTorchOn, onReady }: CameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [tagIndex, setTagIndex] = useState(0);
  const [pickedImage, setPickedImage] = useState<ImageBitmap | null>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    const context = canvas?.getContext('2d');
    const tag = SAMPLE_TAGS[tagIndex];
    if (!canvas || !context || !tag) {
      return;
    }
    const observer = new ResizeObserver(() => {
      if (canvas.clientHeight === 0) {
        return;
      }
      canvas.height = PHOTO_MAX_SIDE;
      canvas.width = (PHOTO_MAX_SIDE * canvas.clientWidth) / canvas.clientHeight;
      if (pickedImage) {
        drawPickedImage(context, pickedImage);
      } else {
        drawSampleTag(context, tag);
      }
      onReady({ hasTorch: true });
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [onReady, pickedImage, tagIndex]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!canvasRef.current) {
        throw new Error('capturePhoto was called on an unmounted StubCameraView');
      }
      return canvasRef.current.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY / 100);
    },
  }));

  function showNextTag(): void {
    setPickedImage(null);
    setTagIndex((tagIndex + 1) % SAMPLE_TAGS.length);
  }

  async function showFile(file: File | undefined): Promise<void> {
    if (file) {
      setPickedImage(await createImageBitmap(file));
    }
  }

  return (
    <>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={pickedImage ? 'Picked image' : 'Sample tag'}
        style={isTorchOn ? styles.litCanvas : styles.canvas}
      />
      <label title="Open an image file" style={styles.fileButton}>
        +
        <input
          type="file"
          accept="image/jpeg,image/png,image/webp"
          aria-label="Open an image file"
          style={styles.fileInput}
          onChange={event => showFile(event.target.files?.[0])}
        />
      </label>
      <button
        type="button"
        title="Next sample tag"
        aria-label="Next sample tag"
        style={styles.nextButton}
        onClick={showNextTag}>
        ›
      </button>
    </>
  );
}

const canvasStyle: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
const buttonStyle: CSSProperties = {
  position: 'absolute',
  zIndex: 1,
  top: 'calc(50% - 22px)',
  width: 44,
  height: 44,
  border: 0,
  borderRadius: 22,
  background: '#0B120F99',
  color: '#FFFFFF',
  font: '26px/40px sans-serif',
  textAlign: 'center',
  cursor: 'pointer',
};
const styles = {
  canvas: canvasStyle,
  litCanvas: { ...canvasStyle, filter: 'brightness(1.3)' },
  fileButton: { ...buttonStyle, left: 5 },
  nextButton: { ...buttonStyle, right: 5 },
  fileInput: { position: 'absolute', inset: 0, width: 44, opacity: 0, cursor: 'pointer' },
} satisfies Record<string, CSSProperties>;
