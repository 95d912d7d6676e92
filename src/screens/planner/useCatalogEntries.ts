import type { LucideIcon } from 'lucide-react-native';
import Drama from 'lucide-react-native/icons/drama';
import MapPin from 'lucide-react-native/icons/map-pin';
import RollerCoaster from 'lucide-react-native/icons/roller-coaster';
import Utensils from 'lucide-react-native/icons/utensils';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ATTRACTION_ICONS } from '../../components/rides/attractionIcons';
import { describeTooShortAges } from '../../components/rides/describeTooShortAges';
import type { Attraction, Restaurant } from '../../domain/attractions';
import type { ParkId } from '../../domain/parks';
import { getPartyEligibility } from '../../domain/rideEligibility';
import type { ItemKind } from '../../domain/trip';
import { useAttractions } from '../../hooks/useAttractions';
import { useParty } from '../../hooks/useParty';

export const KIND_ICONS: Record<ItemKind, LucideIcon> = {
  ride: RollerCoaster,
  meal: Utensils,
  show: Drama,
  other: MapPin,
};

const ITEM_KINDS_BY_ATTRACTION_KIND: Record<Attraction['kind'], ItemKind> = {
  ride: 'ride',
  show: 'show',
  meet: 'other',
  experience: 'other',
};

/** An attraction or a restaurant, as a possible stop. */
export interface CatalogEntry extends Pick<
  Attraction,
  'id' | 'name' | 'aliases' | 'land' | 'minHeightInches'
> {
  kind: ItemKind;
  icon: LucideIcon;
  /** Names the party members who are too short, such as "Not for age 5". */
  warning: string | null;
}

export interface CatalogEntries {
  /** Attractions with the longest typical wait first, then restaurants. */
  entries: CatalogEntry[];
  entriesById: ReadonlyMap<string, CatalogEntry>;
  isLoading: boolean;
}

function convertRestaurant(restaurant: Restaurant): CatalogEntry {
  return {
    ...restaurant,
    kind: 'meal',
    icon: KIND_ICONS.meal,
    minHeightInches: null,
    warning: null,
  };
}

export function useCatalogEntries(parkId: ParkId): CatalogEntries {
  const { t } = useTranslation();
  const party = useParty();
  const { attractions, restaurants, isLoading } = useAttractions(parkId);

  return useMemo(() => {
    function convertAttraction(attraction: Attraction): CatalogEntry {
      const eligibility = getPartyEligibility(attraction, party);

      return {
        ...attraction,
        kind: ITEM_KINDS_BY_ATTRACTION_KIND[attraction.kind],
        icon: ATTRACTION_ICONS[attraction.category],
        warning:
          eligibility?.status === 'tooShort' ? describeTooShortAges(eligibility.ages, t) : null,
      };
    }

    const popularAttractions = [...attractions].sort(
      (first, second) => (second.typicalWaitMinutes ?? 0) - (first.typicalWaitMinutes ?? 0),
    );
    const entries = [
      ...popularAttractions.map(convertAttraction),
      ...restaurants.map(convertRestaurant),
    ];
    return { entries, entriesById: new Map(entries.map(entry => [entry.id, entry])), isLoading };
  }, [attractions, restaurants, isLoading, party, t]);
}
