import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import { isDeadStatus, type WebPageProps } from './webPageProps';

/** Both web views report a tenth as soon as they ask, and no more until the shop answers. */
const ASKED = 0.11;
const ANSWER_MS = 20_000;

export function WebPage({ url, onProgress, onNavigate, onDead }: WebPageProps): ReactElement {
  const view = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const [answered, setAnswered] = useState(false);
  const touched = useRef(false);

  // Android's back button walks back through the shop's pages before it leaves the browser.
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        const walksBack = canGoBack && touched.current;
        if (walksBack) view.current?.goBack();
        return walksBack;
      });
      return () => listener.remove();
    }, [canGoBack]),
  );

  useEffect(() => {
    if (answered) return;
    const timer = setTimeout(onDead, ANSWER_MS);
    return () => clearTimeout(timer);
  }, [answered, onDead]);

  // Once the shopper has moved on, a broken page says nothing about the product. History alone does not show
  // that they have, since an affiliate's page can redirect by script.
  const fail = () => !(canGoBack && touched.current) && onDead();
  return (
    <WebView
      ref={view}
      testID="web-view"
      source={{ uri: url }}
      allowsBackForwardNavigationGestures
      onTouchStart={() => (touched.current = true)}
      onLoadProgress={({ nativeEvent: { progress } }) => {
        if (progress > ASKED) setAnswered(true);
        onProgress(progress);
      }}
      onNavigationStateChange={(state) => {
        setCanGoBack(state.canGoBack);
        onNavigate(state.url);
      }}
      onError={fail}
      onHttpError={({ nativeEvent }) => isDeadStatus(nativeEvent.statusCode) && fail()}
    />
  );
}
