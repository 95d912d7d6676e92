import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { ListItem } from '../../../components/ListItem';
import { Sheet } from '../../../components/sheet/Sheet';
import type { LocationFix } from '../../../domain/locationFix';
import type { RiskZone } from '../../../domain/riskZones';
import { rankZonesByDistance } from '../../../domain/riskZones';
import { useDistanceFormat } from '../hooks/useDistanceFormat';
import { useRiskZones } from '../hooks/useRiskZones';
import { RISK_APPEARANCE } from './RiskBadge';

interface ZoneRow {
  zone: RiskZone;
  distanceM: number | null;
}

interface ZoneListProps {
  fix: LocationFix | null;
  onSelect: (zoneId: string) => void;
}

export interface ZoneListSheetProps extends ZoneListProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Every zone, nearest first. It also reaches the zones without a map, as with a screen reader. */
export function ZoneListSheet({ isOpen, onClose, ...listProps }: ZoneListSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight isOpen={isOpen} title={t('parking.zones.title')} onClose={onClose}>
      <ZoneList {...listProps} />
    </Sheet>
  );
}

function ZoneList({ fix, onSelect }: ZoneListProps): ReactNode {
  const { t } = useTranslation();
  const { zones } = useRiskZones();
  const { formatLength } = useDistanceFormat();
  // The position at opening, so that rows do not reorder under the user's finger.
  const [origin] = useState(fix);
  const rows = useMemo(
    () =>
      origin ? rankZonesByDistance(zones, origin) : zones.map(zone => ({ zone, distanceM: null })),
    [zones, origin],
  );

  function getSubtitle({ zone, distanceM }: ZoneRow): string {
    const level = t(`parking.level.${zone.level}`);
    if (distanceM === null) {
      return level;
    }
    return `${level} · ${distanceM === 0 ? t('parking.zones.inside') : formatLength(distanceM)}`;
  }

  return (
    <FlatList<ZoneRow>
      data={rows}
      keyExtractor={({ zone }) => zone.id}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: row }) => (
        <ListItem
          hasChevron
          leading={<IconTile {...RISK_APPEARANCE[row.zone.level]} />}
          title={row.zone.name}
          subtitle={getSubtitle(row)}
          onPress={() => onSelect(row.zone.id)}
        />
      )}
    />
  );
}
