import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListItem } from '../../components/ListItem';
import { Screen } from '../../components/Screen';
import { Title } from '../../components/Title';
import { isImprecise } from '../../domain/locationFix';
import { CHECKLIST_ITEMS, getDoneCount } from '../../domain/parkedSpot';
import type { ParkingScreenProps } from '../../navigation/routes/parkingRoutes';
import { spacing } from '../../theme/tokens';
import { ImpreciseBanner } from './components/ImpreciseBanner';
import { NoteSheet } from './components/NoteSheet';
import { RiskBadge } from './components/RiskBadge';
import { SpotHeader } from './components/SpotHeader';
import { SpotStatistics } from './components/SpotStatistics';
import { useDistanceFormat } from './hooks/useDistanceFormat';
import { useParkedSpot } from './hooks/useParkedSpot';
import { useRiskZones } from './hooks/useRiskZones';
import { useClearSpot, useOpenDirections } from './hooks/useSpotActions';
import { getCloseUpCamera } from './map/mapCameras';

export function ParkedSpotScreen({ navigation }: ParkingScreenProps<'ParkedSpot'>): ReactNode {
  const { t } = useTranslation();
  const { spot } = useParkedSpot();
  const { checkZone } = useRiskZones();
  const { formatLength } = useDistanceFormat();
  const openDirections = useOpenDirections();
  const clearSpot = useClearSpot();
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  if (!spot) {
    return null;
  }
  const { status, zone } = checkZone(spot);
  const progress = { doneCount: getDoneCount(spot), totalCount: CHECKLIST_ITEMS.length };
  const accuracy =
    spot.accuracyM === 0
      ? t('parking.spot.pinnedByHand')
      : t('parking.spot.accuracy', { distance: formatLength(spot.accuracyM) });
  const adjustPin = (): void =>
    navigation.navigate('PinSpot', { reason: 'adjust', camera: getCloseUpCamera(spot) });

  function clearSpotAndClose(): void {
    navigation.popTo('ParkingMap');
    void clearSpot();
  }

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            label={t('parking.actions.clearSpot')}
            variant="destructiveTonal"
            onPress={clearSpotAndClose}
          />
          <Button
            label={t('parking.actions.walkBack')}
            icon={Footprints}
            onPress={() => openDirections(spot)}
          />
        </ButtonRow>
      }>
      <SpotHeader spot={spot} onBack={navigation.goBack} />
      <View style={styles.titleRow}>
        <Title variant="headline">{t('parking.spot.title')}</Title>
        <RiskBadge status={status} />
      </View>
      {isImprecise(spot.accuracyM) && <ImpreciseBanner onAdjust={adjustPin} />}
      <SpotStatistics spot={spot} />
      <ListCard>
        <ListItem
          leading={<IconTile icon={NotebookPen} />}
          title={spot.note || t('parking.note.add')}
          subtitle={spot.note ? undefined : t('parking.note.hint')}
          trailing={<Icon icon={Pencil} color="textSecondary" size={18} />}
          onPress={() => setIsNoteOpen(true)}
        />
        <ListItem
          hasChevron
          leading={<IconTile icon={ListChecks} />}
          title={t('parking.checklist.name')}
          subtitle={t('parking.checklist.progress', progress)}
          onPress={() => navigation.navigate('Checklist')}
        />
        <ListItem
          hasChevron
          leading={<IconTile icon={MapPin} />}
          title={zone?.name ?? t('parking.spot.position')}
          subtitle={accuracy}
          onPress={adjustPin}
        />
      </ListCard>
      <NoteSheet isOpen={isNoteOpen} onClose={() => setIsNoteOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
