import type { GeoApi } from '../../src/api/geoApi';

/** Answers with a fixed country, or rejects with a fixed error. */
export class FakeGeoApi implements GeoApi {
  constructor(private readonly result: string | null | Error = 'BR') {}

  guessCountry = async (): Promise<string | null> => {
    if (this.result instanceof Error) {
      throw this.result;
    }
    return this.result;
  };
}
