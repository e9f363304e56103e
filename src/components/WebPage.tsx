import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import { isDeadStatus, type WebPageProps } from './webPageProps';

export function WebPage({ url, onProgress, onNavigate, onDead }: WebPageProps): ReactElement {
  const view = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  // Android's back button walks back through the shop's pages before it leaves the browser.
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canGoBack) view.current?.goBack();
        return canGoBack;
      });
      return () => listener.remove();
    }, [canGoBack]),
  );

  // Once the shopper has moved on, a broken page says nothing about the product.
  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      allowsBackForwardNavigationGestures
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(state) => {
        setCanGoBack(state.canGoBack);
        onNavigate(state.url);
      }}
      onError={() => !canGoBack && onDead()}
      onHttpError={({ nativeEvent }) => !canGoBack && isDeadStatus(nativeEvent.statusCode) && onDead()}
    />
  );
}
