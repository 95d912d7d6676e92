import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Replace from 'lucide-react-native/icons/replace';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmationSheet } from '../../../components/sheet/ConfirmationSheet';
import type { ParkedSpot } from '../../../domain/parkedSpot';
import { usePermission } from '../../../hooks/usePermission';
import { useOpenDirections } from '../hooks/useSpotActions';

export interface ParkingActionsProps {
  spot: ParkedSpot | null;
  isLocating: boolean;
  onSaveCurrentPosition: () => void;
  onOpenPin: () => void;
}

/** The drawer's two buttons. Saving a spot over another one asks first. */
export function ParkingActions({
  spot,
  isLocating,
  onSaveCurrentPosition,
  onOpenPin,
}: ParkingActionsProps): ReactNode {
  const { t } = useTranslation();
  const { status, openSettings } = usePermission('location');
  const openDirections = useOpenDirections();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDenied = status === 'denied';
  const saveAction = isDenied
    ? { label: t('parking.actions.pinByHand'), icon: MapPin, onPress: onOpenPin }
    : { label: t('parking.actions.parkHere'), icon: CarFront, onPress: onSaveCurrentPosition };

  function confirmReplacement(): void {
    setIsConfirming(false);
    saveAction.onPress();
  }

  return (
    <>
      {spot ? (
        <ButtonRow>
          <Button
            style={styles.button}
            label={t('parking.actions.walkBack')}
            icon={Footprints}
            onPress={() => openDirections(spot)}
          />
          <Button
            style={styles.button}
            label={saveAction.label}
            variant="outlined"
            isLoading={isLocating}
            onPress={() => setIsConfirming(true)}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button style={styles.button} {...saveAction} isLoading={isLocating} />
          <Button
            style={styles.button}
            label={isDenied ? t('common.openSettings') : t('parking.actions.pinByHand')}
            variant="outlined"
            onPress={isDenied ? openSettings : onOpenPin}
          />
        </ButtonRow>
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        icon={Replace}
        title={t('parking.replace.title')}
        message={t('parking.replace.message')}
        confirmLabel={t('parking.replace.confirm')}
        cancelLabel={t('parking.replace.cancel')}
        onConfirm={confirmReplacement}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Narrow padding keeps both buttons on one line on a small phone, where the map needs the height.
  button: { paddingHorizontal: 12 },
});
