import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { RootNavigator } from './components/navigation/RootNavigator';
import type { Pages } from './components/navigation/routes';
import { Notices } from './components/feedback/Notices';
import { OverlayHost } from './components/overlays/Overlay';
import { TapGuard } from './components/controls/TapGuard';
import { ThemeProvider } from './components/layout/ThemeProvider';
import { AnalysingPage } from './pages/Analysing/AnalysingPage';
import { BrowserPage } from './pages/Browser/BrowserPage';
import { CollectionPage } from './pages/Collection/CollectionPage';
import { HomePage } from './pages/Home/HomePage';
import { OnboardingPage } from './pages/Onboarding/OnboardingPage';
import { PasteLinkPage } from './pages/PasteLink/PasteLinkPage';
import { PaywallPage } from './pages/Paywall/PaywallPage';
import { PhotoPage } from './pages/Photo/PhotoPage';
import { ProfilePage } from './pages/Profile/ProfilePage';
import { SavedPage } from './pages/Saved/SavedPage';
import { ScanResultPage } from './pages/ScanResult/ScanResultPage';
import { ShareIntakePage } from './pages/ShareIntake/ShareIntakePage';
import { SimilarPage } from './pages/Similar/SimilarPage';
import { WelcomePage } from './pages/Welcome/WelcomePage';
import { YourLookPage } from './pages/YourLook/YourLookPage';
import { createStore } from './utils/store/createStore';
import { startApp } from './utils/store/startApp';

const pages: Pages = {
  Welcome: WelcomePage,
  Onboarding: OnboardingPage,
  Paywall: PaywallPage,
  Home: HomePage,
  Saved: SavedPage,
  Profile: ProfilePage,
  PasteLink: PasteLinkPage,
  ShareIntake: ShareIntakePage,
  Analysing: AnalysingPage,
  ScanResult: ScanResultPage,
  Photo: PhotoPage,
  Browser: BrowserPage,
  YourLook: YourLookPage,
  Similar: SimilarPage,
  Collection: CollectionPage,
};

export default function App(): ReactElement {
  const [store] = useState(createStore);
  useEffect(() => store.dispatch(startApp()), [store]);
  return (
    <Provider store={store}>
      <Screens />
    </Provider>
  );
}

/** Everything that is drawn, for a store that is already provided. */
export function Screens(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <TapGuard>
          <ThemeProvider>
            <Notices>
              <OverlayHost>
                <RootNavigator pages={pages} />
              </OverlayHost>
            </Notices>
          </ThemeProvider>
        </TapGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
