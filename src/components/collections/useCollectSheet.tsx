import { useState, type ReactElement } from 'react';
import { Overlay } from '../overlays/Overlay';
import { CollectSheet, type Collectable } from './CollectSheet';

/** One "Add to a collection" sheet for a whole list: render `sheet`, and hand `collect` to the cards. */
export function useCollectSheet(): {
  collect: (target: Collectable) => void;
  sheet: ReactElement | undefined;
} {
  const [target, setTarget] = useState<Collectable>();
  const sheet = target && (
    <Overlay>
      <CollectSheet target={target} onClose={() => setTarget(undefined)} />
    </Overlay>
  );
  return { collect: setTarget, sheet };
}
