import { act, render, screen } from '@testing-library/react-native';
import { Suspense } from 'react';
import { View } from 'react-native';
import { NativeWebPage } from './nativeWebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function renderWebView() {
  render(
    <Suspense fallback={<View />}>
      <NativeWebPage html="<p>Policy</p>" title="Privacy policy" />
    </Suspense>,
  );
  await act(() => import('./WebViewPage'));
  return screen.getByLabelText('Privacy policy').props;
}

test('shows the given document without a network address', async () => {
  expect((await renderWebView()).source).toEqual({ html: '<p>Policy</p>', baseUrl: 'about:blank' });
});

test('turns scripts off', async () => {
  expect((await renderWebView()).javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('answers a request to load %s with %s', async (url, expectedAnswer) => {
  expect((await renderWebView()).onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});
