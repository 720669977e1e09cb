import { Paths } from 'expo-file-system';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { DocumentFrameProps } from '../documents/page-client';
import { IS_ANDROID } from './system';

/** plugins/with-document-page.ts adds the page to both native projects. */
const PAGE_NAME = 'document-page.html';
const PAGE_URI = IS_ANDROID
  ? `file:///android_asset/${PAGE_NAME}`
  : Paths.join(Paths.bundle, PAGE_NAME);

export function DocumentWebView({ accessibilityLabel, onMessage, onCrash }: DocumentFrameProps) {
  const webView = useRef<WebView>(null);
  return (
    <WebView
      ref={webView}
      source={{ uri: PAGE_URI }}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      onMessage={({ nativeEvent }) =>
        onMessage(nativeEvent.data, (data) => webView.current?.postMessage(data))
      }
      onError={onCrash}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      // A URL outside the whitelist would open in the browser, so the callback decides on every URL.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:') && url.endsWith(PAGE_NAME)}
      allowsLinkPreview={false}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
