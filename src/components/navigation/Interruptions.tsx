import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectNextShare, selectPrompt } from '../../utils/store/selectors';
import { promptShown } from '../../utils/store/slices/app';
import { ConsentDialog } from '../ConsentDialog';

/** A new share waits while one of these pages is on top. */
const UNDISTURBED = ['ShareIntake', 'Analysing', 'Paywall'];

/** Opens what the store asks for, over any page: the paywall, the consent dialog, and a share that has arrived. */
export function Interruptions(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  const prompt = useAppSelector(selectPrompt);
  useEffect(() => {
    if (prompt !== 'paywall') return;
    navigation.navigate('Paywall');
    dispatch(promptShown());
  }, [prompt, navigation, dispatch]);

  const share = useAppSelector(selectNextShare);
  const busy = useNavigationState(({ routes, index }) => UNDISTURBED.includes(routes[index]?.name ?? ''));
  useEffect(() => {
    if (share && !busy) navigation.navigate('ShareIntake', { share });
  }, [share, busy, navigation]);

  return prompt === 'consent' ? <ConsentDialog onClose={() => dispatch(promptShown())} /> : null;
}
