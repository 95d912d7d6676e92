import { ApiError } from '../../src/api/ApiError';
import type { FxApi, FxRate } from '../../src/api/fxApi';
import type { CountryFeeRule } from '../../src/domain/feeRules';
import bundledFeeRules from '../../src/generated/feeRules.json';
import type { Clock } from '../../src/platform/clock';

/** Answers with fixed rates, fetched at the time of `clock`. */
export class FakeFxApi implements FxApi {
  rates: Record<string, number> = { BRL: 5, CAD: 1.4, EUR: 0.86, GBP: 0.79, JPY: 150 };
  feeRules: CountryFeeRule[] = bundledFeeRules;
  isSample = false;
  /** When set, every request rejects with it, as with `timeout` or `rate_limited`. */
  errorCode: string | null = null;
  readonly requestedQuotes: string[] = [];

  constructor(private readonly clock: Clock) {}

  async getRate(quote: string): Promise<FxRate> {
    this.requestedQuotes.push(quote);
    const rate = this.rates[quote];
    if (this.errorCode || rate === undefined) {
      throw new ApiError(this.errorCode ?? 'rate_unavailable');
    }
    const fetchedAt = this.clock.getNow().toISOString();
    return { base: 'USD', quote, rate, fetchedAt, isSample: this.isSample };
  }

  async getFeeRules(): Promise<CountryFeeRule[]> {
    if (this.errorCode) {
      throw new ApiError(this.errorCode);
    }
    return this.feeRules;
  }
}
