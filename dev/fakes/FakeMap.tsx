import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { Coordinates } from '../../src/domain/geometry';
import type { MapService, MapViewProps } from '../../src/platform/map/map';

/** A map that renders only its markers, and records what it was asked to show. */
export class FakeMap implements MapService {
  /** The props of the interactive map that rendered last. */
  props: MapViewProps | null = null;
  readonly directionRequests: Coordinates[] = [];
  hasMapsApp = true;

  readonly MapView = (props: MapViewProps): ReactElement => (
    <FakeMapView {...props} onRender={renderedProps => (this.props = renderedProps)} />
  );

  /** Moves the map as a drag gesture does. */
  panTo(center: Coordinates): void {
    this.props?.onCenterChange?.(center);
  }

  async openWalkingDirections(destination: Coordinates): Promise<void> {
    if (!this.hasMapsApp) {
      throw new Error('No installed app handles the directions URL.');
    }
    this.directionRequests.push({ lat: destination.lat, lng: destination.lng });
  }
}

interface FakeMapViewProps extends MapViewProps {
  onRender: (props: MapViewProps) => void;
}

function FakeMapView({ onRender, ...props }: FakeMapViewProps): ReactElement {
  const { camera, onCenterChange } = props;

  useEffect(() => {
    if (props.isInteractive) {
      onRender(props);
    }
  });
  useEffect(() => onCenterChange?.(camera.center), [camera, onCenterChange]);

  return (
    <View accessibilityLabel={props.accessibilityLabel}>
      {props.markers.map(({ id, accessibilityLabel, onPress }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
