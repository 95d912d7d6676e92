import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { SheetHandle } from '../../../components/sheet/SheetHandle';

const SWIPE_DISTANCE = 24;

export interface DrawerHandleProps {
  direction: 'up' | 'down';
  onSwipe: () => void;
}

/** A shortcut only: each screen also has a button for the same action. */
export function DrawerHandle({ direction, onSwipe }: DrawerHandleProps): ReactNode {
  const swipeGesture = usePanGesture({
    activeOffsetY: direction === 'up' ? -SWIPE_DISTANCE : SWIPE_DISTANCE,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onSwipe);
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <SheetHandle />
      </View>
    </GestureDetector>
  );
}
