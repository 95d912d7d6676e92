import { ApiError } from '../../src/api/ApiError';
import type { CatalogApi } from '../../src/api/catalogApi';
import type { Attraction, ParkCatalog, Restaurant } from '../../src/domain/attractions';
import type { ParkId } from '../../src/domain/parks';

/** Returns a gentle Magic Kingdom ride without a minimum height, with `overrides` applied. */
export function createAttraction(name: string, overrides: Partial<Attraction> = {}): Attraction {
  return {
    id: `magic-kingdom--${name.toLowerCase().replace(/\W+/g, '-')}`,
    name,
    kind: 'ride',
    category: 'spinner',
    land: 'Fantasyland',
    minHeightInches: 0,
    intenseVersionMinHeightInches: null,
    companionBelowInches: null,
    maxHeightInches: null,
    durationMinutes: 3,
    typicalWaitMinutes: 20,
    intensity: 'gentle',
    isIndoor: false,
    cautions: [],
    aliases: [],
    ...overrides,
  };
}

/** Serves a few attractions and one restaurant of Magic Kingdom. The other parks are empty. */
export class FakeCatalogApi implements CatalogApi {
  attractions = [
    createAttraction('Mad Tea Party', { cautions: ['spinning'] }),
    createAttraction('The Barnstormer', { category: 'coaster', minHeightInches: 35 }),
    createAttraction('Haunted Mansion', { category: 'dark_ride', isIndoor: true }),
    createAttraction('Space Mountain', {
      category: 'coaster',
      land: 'Tomorrowland',
      minHeightInches: 44,
      intensity: 'intense',
      isIndoor: true,
      cautions: ['dark'],
      aliases: ['スペース・マウンテン'],
    }),
    createAttraction('Big Thunder Mountain Railroad', {
      category: 'coaster',
      minHeightInches: 38,
      intensity: 'moderate',
    }),
    createAttraction('Happily Ever After', { kind: 'show', category: 'fireworks' }),
  ];
  restaurants: Restaurant[] = [
    {
      id: 'magic-kingdom--columbia-harbour-house',
      name: 'Columbia Harbour House',
      service: 'quick_service',
      land: 'Liberty Square',
      aliases: [],
    },
  ];
  /** When set, every request rejects with it. */
  errorCode: string | null = null;

  async getCatalog(parkId: ParkId): Promise<ParkCatalog> {
    if (this.errorCode) {
      throw new ApiError(this.errorCode);
    }
    const isInPark = ({ id }: { id: string }): boolean => id.startsWith(`${parkId}--`);
    return {
      parkId,
      attractions: this.attractions.filter(isInPark),
      restaurants: this.restaurants.filter(isInPark),
    };
  }
}
