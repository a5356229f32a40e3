import { type ReactElement, useReducer } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../appDependencies';

/** The directory of the font files. iOS resolves a relative path against the app bundle. */
const BASE_URL = Platform.select({
  android: 'file:///android_asset/fonts/',
  default: '.',
});

export function NativeHtmlView({ html, title }: HtmlViewProps): ReactElement {
  // A WebView whose process has ended stays blank, so a new key replaces it.
  const [instanceKey, remountWebView] = useReducer((key: number) => key + 1, 0);

  return (
    <WebView
      key={instanceKey}
      aria-label={title}
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url.startsWith('file:')}
      javaScriptEnabled={false}
      // The document already applies the system font scale.
      textZoom={100}
      onContentProcessDidTerminate={() => remountWebView()}
      onRenderProcessGone={() => remountWebView()}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
