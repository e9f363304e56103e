import { NavigationContext, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectNextShare, selectPrompt } from '../../utils/store/selectors';
import { promptClosed } from '../../utils/store/slices/app';
import type { Share } from '../../utils/store/types';
import { ConsentDialog } from '../account/ConsentDialog';

/** Opens what the store asks for, over any page: the paywall, the consent dialog, and a share that has arrived. */
export function Interruptions(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  const prompt = useAppSelector(selectPrompt);
  useEffect(() => {
    if (prompt === 'paywall') navigation.navigate('Paywall');
  }, [prompt, navigation]);

  // A share that has just come shows at once. One that was pushed aside shows again from Home.
  const share = useAppSelector(selectNextShare);
  const shares = useAppSelector(({ app }) => app.shares);
  const known = useRef<readonly Share[]>([]);
  useEffect(() => {
    if (share && !known.current.includes(share)) {
      dispatch(promptClosed());
      navigation.navigate('ShareIntake', { share });
    }
    known.current = shares;
  }, [share, shares, navigation, dispatch]);

  // The dialog belongs to no page, so that it shows over any.
  return prompt === 'consent' ? (
    <NavigationContext value={undefined}>
      <ConsentDialog onClose={() => dispatch(promptClosed('consent'))} />
    </NavigationContext>
  ) : null;
}
