import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { isImprecise } from '../../domain/locationFix';
import { CHECKLIST_ITEMS, getDoneCount, setChecklistItem } from '../../domain/parkedSpot';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ParkingScreenProps } from '../../navigation/routes/parkingRoutes';
import { spacing } from '../../theme/tokens';
import { ChecklistRows } from './components/ChecklistRows';
import { ImpreciseBanner } from './components/ImpreciseBanner';
import { NoteField, useNoteDraft } from './components/NoteField';
import { RiskBadge } from './components/RiskBadge';
import { SpotPhotoSheet } from './components/SpotPhotoSheet';
import { useParkedSpot } from './hooks/useParkedSpot';
import { useRiskZones } from './hooks/useRiskZones';
import { getCloseUpCamera } from './map/mapCameras';
import { MapLayout } from './map/MapLayout';
import { SpotMap } from './map/SpotMap';

/** Each tick and edit is saved as it is made, so Done only closes the screen. */
export function ChecklistScreen({ navigation }: ParkingScreenProps<'Checklist'>): ReactNode {
  const { t } = useTranslation();
  const { spot, updateSpot } = useParkedSpot();
  const { checkZone } = useRiskZones();
  const noteDraft = useNoteDraft();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const status = spot && checkZone(spot).status;
  useAnnouncement(status && t(`parking.badge.${status}`));

  if (!spot || !status) {
    return null;
  }
  const progress = { doneCount: getDoneCount(spot), totalCount: CHECKLIST_ITEMS.length };

  function closeChecklist(): void {
    // The second press of a double tap arrives after this screen has been left.
    if (navigation.isFocused() && !noteDraft.isTooLong) {
      navigation.goBack();
    }
  }

  return (
    <MapLayout
      minMapHeight={0}
      handle={{ direction: 'down', onSwipe: closeChecklist }}
      renderMap={padding => <SpotMap spot={spot} padding={padding} />}
      footer={
        <>
          <NoteField draft={noteDraft} />
          <Button
            label={t('common.done')}
            isDisabled={noteDraft.isTooLong}
            onPress={closeChecklist}
          />
        </>
      }>
      <RiskBadge status={status} />
      {isImprecise(spot.accuracyM) && (
        <ImpreciseBanner
          onAdjust={() =>
            navigation.navigate('PinSpot', { reason: 'adjust', camera: getCloseUpCamera(spot) })
          }
        />
      )}
      <View style={styles.list}>
        <View style={styles.titleRow}>
          <Title style={styles.title}>{t('parking.checklist.title')}</Title>
          <Text
            variant="numeric"
            color="textSecondary"
            accessibilityLabel={t('parking.checklist.progress', progress)}>
            {progress.doneCount}/{progress.totalCount}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {t('parking.checklist.subtitle')}
        </Text>
        <ChecklistRows
          spot={spot}
          onChange={(item, isDone) =>
            updateSpot({ checklistDone: setChecklistItem(spot.checklistDone, item, isDone) })
          }
          onTakePhoto={() => setIsCameraOpen(true)}
        />
      </View>
      <SpotPhotoSheet isOpen={isCameraOpen} onClose={() => setIsCameraOpen(false)} />
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
