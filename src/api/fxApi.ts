import { z } from 'zod';
import type { components } from '../generated/api';
import type { HttpClient } from './httpClient';

export type FxRate = components['schemas']['FxRate'];
type CountryFeeRule = components['schemas']['CountryFeeRule'];

export interface FxApi {
  /** Rejects with the code `rate_unavailable` when the server has no rate for `quote`. */
  getRate: (quote: string, signal?: AbortSignal) => Promise<FxRate>;
  getFeeRules: (signal?: AbortSignal) => Promise<CountryFeeRule[]>;
}

export const fxRateSchema = z.object({
  base: z.literal('USD'),
  quote: z.string(),
  rate: z.number().positive(),
  fetchedAt: z.iso.datetime({ offset: true }),
  isSample: z.boolean(),
}) satisfies z.ZodType<FxRate>;

export const feeRulesSchema = z.array(
  z.object({ country: z.string(), feeName: z.string(), defaultPct: z.number().nonnegative() }),
) satisfies z.ZodType<CountryFeeRule[]>;

export function createHttpFxApi(httpClient: HttpClient): FxApi {
  return {
    getRate: (quote, signal) =>
      httpClient.sendRequest({ url: '/fx', params: { quote }, schema: fxRateSchema, signal }),
    getFeeRules: signal => httpClient.sendRequest({ url: '/fees', schema: feeRulesSchema, signal }),
  };
}
