import type { Image } from 'react-native-nitro-image';
import type { Photo } from 'react-native-vision-camera';

import { createTemporaryPhotoPath } from '../photos/nativePhotoFiles';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE } from './camera';

function downscaleImage(image: Image): Promise<Image> {
  const scale = Math.min(1, PHOTO_MAX_SIDE / Math.max(image.width, image.height));
  return image.resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale));
}

function cropToAspectRatio(image: Image, aspectRatio: number): Promise<Image> {
  const width = Math.min(image.width, Math.round(image.height * aspectRatio));
  const height = Math.min(image.height, Math.round(image.width / aspectRatio));
  const left = Math.floor((image.width - width) / 2);
  const top = Math.floor((image.height - height) / 2);
  return image.cropAsync(left, top, left + width, top + height);
}

/**
 * Writes the part of `photo` that a view of `viewAspectRatio` shows to a temporary JPEG, and
 * returns its URI. The sensor is wider than the view and would include neighbouring tags.
 * Re-encoding also drops the EXIF metadata. Disposes `photo`.
 */
export async function writeVisibleArea(photo: Photo, viewAspectRatio: number): Promise<string> {
  let original: Image | undefined;
  let downscaled: Image | undefined;
  let cropped: Image | undefined;
  try {
    original = await photo.toImageAsync();
    // On iOS resizing applies the orientation flag and cropping ignores it, so resize first.
    downscaled = await downscaleImage(original);
    cropped = await cropToAspectRatio(downscaled, viewAspectRatio);
    const path = await createTemporaryPhotoPath();
    await cropped.saveToFileAsync(path, 'jpg', PHOTO_JPEG_QUALITY);
    return `file://${path}`;
  } finally {
    [cropped, downscaled, original, photo].forEach(nativeObject => nativeObject?.dispose());
  }
}
