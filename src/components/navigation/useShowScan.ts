import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/** Opens Analysing. It takes the place of a pushed page, so that Back never returns to a finished step. */
export function useShowScan(): (started: { scanId: string; queued?: boolean }) => void {
  const navigation = useNavigation();
  const fromHome = useRoute().name === 'Home';
  return ({ scanId, queued }) => {
    if (queued) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    else navigation.dispatch(StackActions[fromHome ? 'push' : 'replace']('Analysing', { scanId }));
  };
}
