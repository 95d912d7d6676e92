import { ApiError } from '../../src/api/ApiError';
import type { OcrApi, RecognitionOptions } from '../../src/api/ocrApi';
import type { UploadFile } from '../../src/platform/photos/photoFiles';

/** Answers every image with `candidates`. An empty list means that no price was found. */
export class FakeOcrApi implements OcrApi {
  candidates = [20];
  /** When set, requests reject with it, as with `timeout` or `rate_limited`. */
  errorCode: string | null = null;
  /** When set, requests stop at this fraction of the upload until they are cancelled. */
  stalledUploadFraction: number | null = null;
  readonly requests: { image: UploadFile; signal?: AbortSignal }[] = [];

  async recognizePrices(
    image: UploadFile,
    { signal, onUploadProgress }: RecognitionOptions = {},
  ): Promise<number[]> {
    this.requests.push({ image, signal });
    onUploadProgress?.(this.stalledUploadFraction ?? 1);
    if (this.stalledUploadFraction !== null) {
      await new Promise(resolve => signal?.addEventListener('abort', resolve));
      throw new ApiError('cancelled');
    }
    if (this.errorCode) {
      throw new ApiError(this.errorCode);
    }
    return this.candidates;
  }
}
