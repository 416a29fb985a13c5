import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PageListener } from '@platform/engine';

export interface HiddenPageProps {
  source: { html: string };
  view: RefObject<WebView | null>;
  listener: PageListener;
}

// The library hands an address outside this list to the system's browser, without asking us.
const ASK_ABOUT_ALL = ['*'];

export function HiddenPage({ source, view, listener }: HiddenPageProps) {
  return (
    <View
      style={styles.hidden}
      collapsable={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <WebView
        ref={view}
        source={source}
        onMessage={({ nativeEvent }) => listener.onPacket(nativeEvent.data)}
        onError={listener.onGone}
        onRenderProcessGone={listener.onGone}
        onContentProcessDidTerminate={listener.onGone}
        originWhitelist={ASK_ABOUT_ALL}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        allowFileAccess={false}
        domStorageEnabled={false}
        cacheEnabled={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps a size and a place in the window, because both systems slow a page that has none.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
