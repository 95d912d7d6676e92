import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { ListItem } from '../../../components/ListItem';
import { Sheet } from '../../../components/sheet/Sheet';
import type { LocationFix } from '../../../domain/locationFix';
import type { RiskZone } from '../../../domain/riskZones';
import { useDistanceFormat } from '../hooks/useDistanceFormat';
import { useRiskZones } from '../hooks/useRiskZones';
import { getLabelPosition, sortZonesByDistance } from '../map/zoneLabels';
import { RISK_APPEARANCE } from './RiskBadge';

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
  const { formatDistanceFrom } = useDistanceFormat();

  function getSubtitle(zone: RiskZone): string {
    const level = t(`parking.level.${zone.level}`);
    return fix ? `${level} · ${formatDistanceFrom(fix, getLabelPosition(zone))}` : level;
  }

  return (
    <FlatList
      data={fix ? sortZonesByDistance(zones, fix) : zones}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: zone }) => (
        <ListItem
          hasChevron
          leading={<IconTile {...RISK_APPEARANCE[zone.level]} />}
          title={zone.name}
          subtitle={getSubtitle(zone)}
          onPress={() => onSelect(zone.id)}
        />
      )}
    />
  );
}
