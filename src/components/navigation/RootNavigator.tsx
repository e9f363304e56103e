import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppSelector } from '../../utils/store/hooks';
import { selectStage } from '../../utils/store/selectors';
import { navigationTheme } from '../../utils/theme/libraryThemes';
import { usePalette } from '../../utils/theme/themedStyles';
import { Interruptions } from './Interruptions';
import type { Pages, StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

/** Which screens exist follows from the account's stage, so signing out or subscribing needs no navigation. */
export function RootNavigator({ pages }: { pages: Pages }): ReactElement {
  const stage = useAppSelector(selectStage);
  const colours = usePalette();
  const theme = useMemo(() => navigationTheme(colours), [colours]);
  const reducedMotion = useReducedMotion();

  if (stage === 'loading') return <View style={[styles.fill, { backgroundColor: colours.ground }]} />;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.fill,
          ...(reducedMotion && { animation: 'none' }),
        }}
      >
        {stage === 'signedOut' && <Stack.Screen name="Welcome" component={pages.Welcome} />}
        {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={pages.Onboarding} />}
        {stage === 'main' && (
          <>
            <Stack.Screen name="Tabs">
              {() => (
                <>
                  <TabNavigator pages={pages} />
                  <Interruptions />
                </>
              )}
            </Stack.Screen>
            <Stack.Screen name="PasteLink" component={pages.PasteLink} />
            <Stack.Screen name="ShareIntake" component={pages.ShareIntake} />
            <Stack.Screen name="Analysing" component={pages.Analysing} />
            {/* A swipe back would compete with the slider, and with the browser's own history. */}
            <Stack.Group screenOptions={{ gestureResponseDistance: 16 }}>
              <Stack.Screen name="ScanResult" component={pages.ScanResult} />
              <Stack.Screen name="Photo" component={pages.Photo} options={{ gestureEnabled: false }} />
              <Stack.Screen name="Browser" component={pages.Browser} />
            </Stack.Group>
            <Stack.Screen name="YourLook" component={pages.YourLook} />
            <Stack.Screen name="Similar" component={pages.Similar} />
            <Stack.Screen name="Collection" component={pages.Collection} />
          </>
        )}
        {(stage === 'paywall' || stage === 'main') && (
          <Stack.Screen name="Paywall" navigationKey={stage} component={pages.Paywall} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
