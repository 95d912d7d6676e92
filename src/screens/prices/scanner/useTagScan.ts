import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { hasErrorCode } from '../../../api/ApiError';
import { useApis, useServices } from '../../../context/SessionContext';
import type { CameraController } from '../../../hooks/useCamera';
import type { Candidates, ScanFailure } from '../../../navigation/routes/pricesRoutes';

export interface ScanProgress {
  /** Null until the capture has finished. */
  photoUri: string | null;
  uploadedFraction: number;
}

export type ScanResult = { photoUri: string } & (
  { candidates: Candidates } | { failure: ScanFailure }
);

export interface TagScan {
  /** Null while no scan is running. */
  progress: ScanProgress | null;
  /** Resolves with null if the scan was cancelled, or the capture failed. */
  scanTag: () => Promise<ScanResult | null>;
  cancelScan: () => void;
}

/** Captures a tag and has the server read it. Leaving the screen cancels the scan. */
export function useTagScan(capturePhoto: CameraController['capturePhoto']): TagScan {
  const { ocr } = useApis();
  const { onlineState, photos } = useServices();
  const [progress, setProgress] = useState<ScanProgress | null>(null);
  const runningScan = useRef<AbortController | null>(null);
  const unsavedPhotoUris = useRef<string[]>([]);

  const cancelScan = useCallback(() => {
    runningScan.current?.abort();
    runningScan.current = null;
    setProgress(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      // Back on the viewfinder, every earlier capture has been either saved or abandoned.
      void Promise.allSettled(
        unsavedPhotoUris.current.splice(0).map(uri => photos.removeTemporary(uri)),
      );
      return cancelScan;
    }, [cancelScan, photos]),
  );

  async function recognizePhoto(photoUri: string, signal: AbortSignal): Promise<ScanResult> {
    if (!onlineState.getValue()) {
      return { photoUri, failure: 'offline' };
    }
    const onUploadProgress = (uploadedFraction: number): void => {
      if (!signal.aborted) {
        setProgress({ photoUri, uploadedFraction });
      }
    };
    onUploadProgress(0);
    try {
      const image = await photos.createUploadFile(photoUri);
      const [firstPrice, ...otherPrices] = await ocr.recognizePrices(image, {
        signal,
        onUploadProgress,
      });
      return firstPrice
        ? { photoUri, candidates: [firstPrice, ...otherPrices] }
        : { photoUri, failure: 'noPrice' };
    } catch (error) {
      return { photoUri, failure: hasErrorCode(error, 'timeout') ? 'timeout' : 'failed' };
    }
  }

  async function scanTag(): Promise<ScanResult | null> {
    if (runningScan.current) {
      return null;
    }
    runningScan.current = new AbortController();
    const { signal } = runningScan.current;
    setProgress({ photoUri: null, uploadedFraction: 0 });

    let result: ScanResult | null = null;
    const photoUri = await capturePhoto();
    if (photoUri) {
      unsavedPhotoUris.current.push(photoUri);
      result = await recognizePhoto(photoUri, signal);
    }
    if (signal.aborted) {
      return null;
    }
    runningScan.current = null;
    setProgress(null);
    return result;
  }

  return { progress, scanTag, cancelScan };
}
