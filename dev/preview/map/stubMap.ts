import type { MapService } from '../../../src/platform/map/map';
import { StubMapView } from './StubMapView';

export const stubMap: MapService = {
  MapView: StubMapView,

  async openWalkingDirections({ lat, lng }) {
    const destination = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
    // eslint-disable-next-line no-alert -- The dialog stands in for the phone's maps app.
    window.alert(`On a phone, the maps app opens walking directions to ${destination}.`);
  },
};
