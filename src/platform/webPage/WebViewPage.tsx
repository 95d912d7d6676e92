import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from './webPage';

// Android serves the fonts from the APK's assets. iOS resolves them by their PostScript names.
const BASE_URL = Platform.OS === 'android' ? 'file:///android_asset/' : 'about:blank';

export function WebViewPage({ html, title }: WebPageProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ html, baseUrl: BASE_URL }}
      // The library requires this for an HTML source, and opens other origins in the browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      // The page applies the phone's text size itself, on both platforms.
      textZoom={100}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
