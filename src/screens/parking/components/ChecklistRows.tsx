import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { SelectionRow } from '../../../components/SelectionRow';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/SessionContext';
import type { ChecklistItem, ParkedSpot } from '../../../domain/parkedSpot';
import { CHECKLIST_ITEMS } from '../../../domain/parkedSpot';
import { MIN_TOUCH_TARGET, radii } from '../../../theme/tokens';

const ICONS_BY_ITEM = {
  seats: EyeOff,
  bags: Luggage,
  documents: Wallet,
  doors: Lock,
  photo: Camera,
};

export interface ChecklistRowsProps {
  spot: ParkedSpot;
  onChange: (item: ChecklistItem, isDone: boolean) => void;
  onTakePhoto: () => void;
}

export function ChecklistRows({ spot, onChange, onTakePhoto }: ChecklistRowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {CHECKLIST_ITEMS.map((item, index) => {
        const isDone = spot.checklistDone[index] === true;
        return (
          <View key={item}>
            {index > 0 && <Divider />}
            <SelectionRow
              role="checkbox"
              title={t(`parking.checklist.items.${item}`)}
              leading={
                <IconTile icon={ICONS_BY_ITEM[item]} tone={isDone ? 'primary' : 'neutral'} />
              }
              accessory={item === 'photo' && <View style={styles.photoSpace} />}
              isChecked={isDone}
              style={styles.row}
              onChange={isChecked => onChange(item, isChecked)}
            />
            {/* A sibling drawn over the row, since a screen reader skips a control inside another. */}
            {item === 'photo' && (
              <PhotoButton fileName={spot.photoFileName} onPress={onTakePhoto} />
            )}
          </View>
        );
      })}
    </View>
  );
}

function PhotoButton({
  fileName,
  onPress,
}: {
  fileName: string | null;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  return (
    <View style={styles.photoButton}>
      {fileName ? (
        <Touchable aria-label={t('parking.photo.retake')} onPress={onPress}>
          <Image aria-hidden source={{ uri: photos.getUri(fileName) }} style={styles.thumbnail} />
        </Touchable>
      ) : (
        <IconButton icon={Plus} variant="tonal" label={t('parking.photo.add')} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  photoSpace: { width: MIN_TOUCH_TARGET },
  photoButton: { position: 'absolute', top: 0, bottom: 0, right: 38, justifyContent: 'center' },
  thumbnail: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: radii.tile },
});
