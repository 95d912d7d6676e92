import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useAttractions } from '../../hooks/useAttractions';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { joinCaption } from '../../i18n/joinCaption';
import { useAvailability, useQuestionActions } from '../assistant/useAssistant';
import type { RideReference } from '../parks/ParksActions';
import { useParksActions } from '../parks/ParksActions';
import { AddToPlanSheet } from '../planner/AddToPlanSheet';
import { RideWaits } from './RideWaits';
import { WhoCanRide } from './WhoCanRide';

export interface RideSheetProps {
  /** The sheet is open while this is not null. */
  ride: RideReference | null;
  onClose: () => void;
}

export function RideSheet({ ride, onClose }: RideSheetProps): ReactNode {
  // The last ride outlives the sheet, for its closing animation and for the sheet that follows.
  const [lastRide, setLastRide] = useState(ride);
  if (ride && ride !== lastRide) {
    setLastRide(ride);
  }
  return lastRide && <RideDetails ride={lastRide} isOpen={ride !== null} onClose={onClose} />;
}

interface RideDetailsProps {
  ride: RideReference;
  isOpen: boolean;
  onClose: () => void;
}

function RideDetails({ ride, isOpen, onClose }: RideDetailsProps): ReactNode {
  const { parkId, attractionId, name } = ride;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectSegment } = useParksActions();
  const attraction = useAttractions(parkId).attractionsById.get(attractionId);
  const isShow = attraction?.kind === 'show';
  const canAsk = useAvailability() === 'available';
  const { askQuestion } = useQuestionActions();
  const isShortScreen = useIsShortScreen();
  const [isAddingToPlan, setIsAddingToPlan] = useState(false);
  const category = attraction && t(`waits.categories.${attraction.category}`);

  function askAboutRide(): void {
    const text = t(isShow ? 'waits.ride.showQuestion' : 'waits.ride.question', { name });
    askQuestion({ text, isQuickPrompt: true });
    onClose();
    selectSegment('assistant');
  }

  function addToPlan(): void {
    onClose();
    setIsAddingToPlan(true);
  }

  function editParty(): void {
    onClose();
    navigation.navigate('Party');
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={name}
        overline={joinCaption(attraction?.land, category)}
        footer={
          <ButtonRow>
            <Button
              isSmall={isShortScreen}
              variant="outlined"
              icon={MessageCircle}
              label={t('waits.ride.ask')}
              isDisabled={!canAsk}
              onPress={askAboutRide}
            />
            <Button
              isSmall={isShortScreen}
              icon={Plus}
              label={t('waits.ride.addToPlan')}
              onPress={addToPlan}
            />
          </ButtonRow>
        }>
        <RideWaits parkId={parkId} attractionId={attractionId} isShow={isShow}>
          <WhoCanRide attraction={attraction} onEditParty={editParty} />
        </RideWaits>
      </Sheet>
      <AddToPlanSheet
        parkId={parkId}
        attraction={isAddingToPlan ? { id: attractionId, name } : null}
        onClose={() => setIsAddingToPlan(false)}
      />
    </>
  );
}
