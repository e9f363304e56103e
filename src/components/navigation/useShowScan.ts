import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationState,
} from '@react-navigation/native';

/** Back to the tabs, but under the paywall if that is why the scan waits. */
function leaveForTabs(state: NavigationState): CommonActions.Action {
  const routes = state.routes.filter(({ name }) => name === 'Tabs' || name === 'Paywall');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Opens Analysing. It takes the place of a pushed page, so that Back never returns to a finished step. */
export function useShowScan(): (started: { scanId: string; queued?: boolean }) => void {
  const navigation = useNavigation();
  const fromHome = useRoute().name === 'Home';
  return ({ scanId, queued }) => {
    // The page that asked is gone if the shopper has subscribed meanwhile, which leads Home.
    const onTabs = fromHome || navigation.getState()?.index === 0;
    navigation.dispatch(
      queued ? leaveForTabs : StackActions[onTabs ? 'push' : 'replace']('Analysing', { scanId }),
    );
  };
}
