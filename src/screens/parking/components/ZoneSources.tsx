import ChartColumn from 'lucide-react-native/icons/chart-column';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListItem } from '../../../components/ListItem';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import type { ZoneSource } from '../../../domain/riskZones';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';

const ICONS_BY_KIND = {
  police_calls: Siren,
  area_statistics: ChartColumn,
  press_report: Newspaper,
};

/** The basis for a flag: each source with the years that it covers. */
export function ZoneSources({ sources }: { sources: readonly ZoneSource[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <SectionLabel>{t('parking.zone.basis')}</SectionLabel>
      {sources.map((source, index) => (
        <SourceRow key={index} source={source} />
      ))}
      <Text variant="bodySmall" color="textSecondary" style={styles.caveat}>
        {sources.length > 0 ? t('parking.zone.basisCaveat') : t('parking.zone.noSources')}
      </Text>
    </View>
  );
}

function SourceRow({ source }: { source: ZoneSource }): ReactNode {
  const { publisher, url, firstYear, lastYear, incidentCount } = source;
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { formatNumber } = useFormatters();
  const kind = t(`parking.zone.sourceKind.${source.kind}`);
  const years = firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`;

  const linkProps = url !== null && {
    role: 'link' as const,
    trailing: <Icon icon={ExternalLink} color="textSecondary" size={18} />,
    onPress: () => openLink(url),
  };

  return (
    <ListItem
      {...linkProps}
      leading={<IconTile icon={ICONS_BY_KIND[source.kind]} tone="neutral" />}
      title={
        incidentCount === null
          ? kind
          : t('parking.zone.sourceWithCount', { kind, incidentCount: formatNumber(incidentCount) })
      }
      subtitle={`${years ?? t('parking.zone.undated')} · ${publisher}`}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  caveat: { paddingTop: spacing.xs },
});
