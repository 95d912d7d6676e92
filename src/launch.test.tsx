import { screen } from '@testing-library/react-native';
import { createTestServices } from '../test/createTestServices';
import { renderApp } from '../test/renderApp';
import { nativeCamera } from './platform/camera/nativeCamera';
import { createNativeMap } from './platform/map/nativeMap';
import { NativeWebPage } from './platform/webPage/nativeWebPage';

// Jest runs each factory when its module is first loaded, by any importer.
jest.mock('react-native-vision-camera', () => {
  throw new Error('react-native-vision-camera was loaded at launch');
});
jest.mock('react-native-maps', () => {
  throw new Error('react-native-maps was loaded at launch');
});
jest.mock('react-native-webview', () => {
  throw new Error('react-native-webview was loaded at launch');
});

test('opens without loading the camera, map or web view libraries', async () => {
  const services = Object.assign(createTestServices(), {
    camera: nativeCamera,
    map: createNativeMap(),
    WebPage: NativeWebPage,
  });

  await renderApp({ services });

  expect(await screen.findByText('Example answer')).toBeOnTheScreen();
});
