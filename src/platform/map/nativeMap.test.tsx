import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import MapView, { Polygon, Polyline } from 'react-native-maps';

import { GoogleMapView } from './GoogleMapView';
import { createNativeMap } from './nativeMap';

// The library's components need their native views; the compiler checks the props against them.
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class StubMapView extends Component {
    animateCamera = jest.fn();
    render() {
      return this.props.children;
    }
  }
  const overlays = { Circle: 'Circle', Marker: 'Marker', Polygon: 'Polygon', Polyline: 'Polyline' };
  return { __esModule: true, default: StubMapView, PROVIDER_GOOGLE: 'google', ...overlays };
});

const outlets = { lat: 28.4747, lng: -81.4511 };
const region = {
  latitude: 28.45,
  longitude: -81.47,
  latitudeDelta: 0.02,
  longitudeDelta: 360 / 2 ** 14,
};
const triangle = {
  id: 'hotels',
  outline: [
    [28.1, -81.1],
    [28.2, -81.1],
    [28.2, -81.2],
  ],
  holes: [],
  fillColor: '#F5B82E47',
  strokeColor: '#A86400',
  isDashed: true,
};
const defaultProps = {
  camera: { center: outlets, zoom: 15 },
  padding: { top: 100, bottom: 240 },
  palette: {},
  polygons: [],
  circles: [],
  markers: [],
  isInteractive: true,
  accessibilityLabel: 'Map',
};

function renderReadyMap(props = {}) {
  render(<GoogleMapView {...defaultProps} {...props} />);
  const map = screen.UNSAFE_getByType(MapView);
  act(() => map.props.onLayout({ nativeEvent: { layout: { width: 272 } } }));
  act(() => map.props.onMapReady());
  return map;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?daddr=28.474700%2C-81.451100&dirflg=w'],
  [
    'android',
    'https://www.google.com/maps/dir/?api=1&destination=28.474700%2C-81.451100&travelmode=walking',
  ],
])('walking directions on %s open the platform maps app', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNativeMap().openWalkingDirections(outlets);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('the map is Google Maps without its own location layer', () => {
  const { props } = renderReadyMap();

  expect([props.provider, props.showsUserLocation]).toEqual(['google', undefined]);
});

test('a dashed outline is a closed polyline', () => {
  renderReadyMap({ polygons: [triangle] });

  expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
    lineDashPattern: [24, 16],
    coordinates: [
      { latitude: 28.1, longitude: -81.1 },
      { latitude: 28.2, longitude: -81.1 },
      { latitude: 28.2, longitude: -81.2 },
      { latitude: 28.1, longitude: -81.1 },
    ],
  });
});

test('pressing a polygon calls its handler', () => {
  const onPress = jest.fn();
  renderReadyMap({ polygons: [{ ...triangle, onPress }] });

  fireEvent.press(screen.UNSAFE_getByType(Polygon));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the resting region is reported as a centre and a zoom level', () => {
  const onCameraIdle = jest.fn();
  const map = renderReadyMap({ onCameraIdle });

  map.props.onRegionChangeComplete(region, { isGesture: true });

  expect(onCameraIdle).toHaveBeenCalledWith({ center: { lat: 28.45, lng: -81.47 }, zoom: 14 });
});

test('a new camera moves the map', () => {
  const map = renderReadyMap();

  screen.rerender(<GoogleMapView {...defaultProps} camera={{ center: outlets, zoom: 17 }} />);

  expect(map.instance.animateCamera.mock.lastCall[0]).toMatchObject({ zoom: 17 });
});

test('a change of padding keeps the position that the user moved to', () => {
  const map = renderReadyMap();
  map.props.onRegionChange(region, { isGesture: true });

  screen.rerender(<GoogleMapView {...defaultProps} padding={{ top: 100, bottom: 400 }} />);

  expect(map.instance.animateCamera.mock.lastCall[0].center).toEqual({
    latitude: 28.45,
    longitude: -81.47,
  });
});
