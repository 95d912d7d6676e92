import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { usePermission } from '../../hooks/usePermission';
import { NoticeCard } from './NoticeCard';
import { useParksActions } from './ParksActions';
import { useIsFollowingLocation, useParkSelection } from './useParkSelection';

/** Asks for a park when none is chosen or detected. */
export function ParkPromptCard(): ReactNode {
  const { t } = useTranslation();
  const { openParkPicker } = useParksActions();
  const { status, requestPermission, openSettings } = usePermission('location');
  const followLocation = useParkSelection(state => state.followLocation);
  const hasCheckedLocation = useParkSelection(state => state.hasCheckedLocation);
  const isSearching = (useIsFollowingLocation() && status === 'granted') || status === 'loading';
  const isDenied = status === 'denied';

  function getMessage(): string {
    if (isSearching) {
      return t(hasCheckedLocation ? 'parks.prompt.notFound' : 'parks.prompt.searching');
    }
    return t(isDenied ? 'parks.prompt.denied' : 'parks.prompt.undetermined');
  }

  function enableLocation(): void {
    followLocation();
    if (isDenied) {
      openSettings();
    } else {
      void requestPermission();
    }
  }

  return (
    <NoticeCard
      icon={isDenied ? MapPinOff : MapPin}
      tone={isDenied ? 'warning' : 'primary'}
      title={t('parks.prompt.title')}>
      <Text color="textSecondary">{getMessage()}</Text>
      <ButtonRow>
        <Button isSmall label={t('parks.picker.title')} onPress={openParkPicker} />
        {!isSearching && (
          <Button
            isSmall
            variant="outlined"
            label={t(isDenied ? 'common.openSettings' : 'parks.prompt.useLocation')}
            onPress={enableLocation}
          />
        )}
      </ButtonRow>
    </NoticeCard>
  );
}
