import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/sheet/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/SessionContext';
import type { ParkedSpot } from '../../../domain/parkedSpot';
import { radii, spacing } from '../../../theme/tokens';
import { SpotMap } from '../map/SpotMap';
import { SpotPhotoSheet } from './SpotPhotoSheet';

const MAP_PADDING = { top: 56, bottom: spacing.sm };

export interface SpotHeaderProps {
  spot: ParkedSpot;
  onBack: () => void;
}

/** The spot's photo, which opens uncropped. Without a readable photo it shows the map. */
export function SpotHeader({ spot, onBack }: SpotHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [openSheet, setOpenSheet] = useState<'camera' | 'photo' | null>(null);
  const [unreadableFileName, setUnreadableFileName] = useState<string | null>(null);
  const fileName = spot.photoFileName === unreadableFileName ? null : spot.photoFileName;
  const source = fileName ? { uri: photos.getUri(fileName) } : undefined;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.header}>
      {source ? (
        <Touchable
          aria-label={t('parking.photo.label')}
          style={StyleSheet.absoluteFill}
          onPress={() => setOpenSheet('photo')}>
          <Image
            aria-hidden
            source={source}
            style={styles.photo}
            onError={() => setUnreadableFileName(fileName)}
          />
        </Touchable>
      ) : (
        <View style={styles.map}>
          <SpotMap spot={spot} padding={MAP_PADDING} />
        </View>
      )}
      <IconButton icon={ArrowLeft} variant="floating" label={t('common.back')} onPress={onBack} />
      <IconButton
        icon={Camera}
        variant="floating"
        label={source ? t('parking.photo.retake') : t('parking.photo.add')}
        onPress={() => setOpenSheet('camera')}
      />
      <SpotPhotoSheet isOpen={openSheet === 'camera'} onClose={closeSheet} />
      <Sheet
        isFullHeight
        isOpen={openSheet === 'photo'}
        title={t('parking.photo.label')}
        onClose={closeSheet}>
        <Image aria-hidden source={source} resizeMode="contain" style={styles.photo} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    minHeight: 200,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -6,
    padding: spacing.md,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  map: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  photo: { flex: 1 },
});
