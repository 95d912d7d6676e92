import { z } from 'zod';
import type { paths } from '../generated/api';
import type { UploadFile } from '../platform/photos/photoFiles';
import type { HttpClient } from './httpClient';

/** Covers the upload and the recognition. Past it, typing the price is faster. */
const RECOGNITION_TIMEOUT_MS = 15_000;

export interface RecognitionOptions {
  signal?: AbortSignal;
  /** Called with the uploaded fraction of the image, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export interface OcrApi {
  /** Resolves with the USD prices on a tag, most likely first. The list can be empty. */
  recognizePrices: (image: UploadFile, options?: RecognitionOptions) => Promise<number[]>;
}

type ResponseBody = paths['/ocr']['post']['responses'][200]['content']['application/json'];

const schema = z.object({
  candidates: z.array(z.number().positive()),
}) satisfies z.ZodType<ResponseBody>;

export function createHttpOcrApi(httpClient: HttpClient): OcrApi {
  return {
    recognizePrices: async (image, { signal, onUploadProgress } = {}) => {
      const form = new FormData();
      // React Native's FormData takes a file reference where a browser's takes a Blob.
      form.append('image', image as Blob);
      const body = await httpClient.sendRequest({
        method: 'POST',
        url: '/ocr',
        data: form,
        timeout: RECOGNITION_TIMEOUT_MS,
        onUploadProgress: event => onUploadProgress?.(event.progress ?? 0),
        schema,
        signal,
      });
      return body.candidates;
    },
  };
}
