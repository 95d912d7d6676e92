import type { components } from '../generated/api';

type Schemas = components['schemas'];

export type Attraction = Omit<Schemas['AttractionResponse'], 'minHeightCm'>;
export type Restaurant = Omit<Schemas['RestaurantResponse'], 'foods' | 'hasCharacters'>;

export interface ParkCatalog {
  parkId: Schemas['ParkId'];
  attractions: Attraction[];
  restaurants: Restaurant[];
}

export const ATTRACTION_CATEGORIES = [
  'boat',
  'carousel',
  'coaster',
  'dark_ride',
  'driving',
  'fireworks',
  'meet',
  'parade',
  'play_area',
  'safari',
  'show',
  'simulator',
  'spinner',
  'tower',
  'train',
  'walkthrough',
  'water',
] as const satisfies Attraction['category'][];

export type AttractionCategory = (typeof ATTRACTION_CATEGORIES)[number];
