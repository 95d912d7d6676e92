import { render, screen } from '@testing-library/react-native';
import { WebViewPage } from './WebViewPage';

// The library needs its native view; the compiler checks the props against it.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  render(<WebViewPage html="<p>Policy</p>" title="Privacy policy" />);
  return screen.getByLabelText('Privacy policy').props;
}

test('shows the given document without a network address', () => {
  expect(renderWebView().source).toEqual({ html: '<p>Policy</p>', baseUrl: 'about:blank' });
});

test('turns scripts off', () => {
  expect(renderWebView().javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('answers a request to load %s with %s', (url, expectedAnswer) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});
