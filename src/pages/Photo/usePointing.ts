import minBy from 'lodash/minBy';
import { useRef, useState } from 'react';
import { LEAST_BOX_SIDE } from '../../../core/api/pointing';
import type { Box, Person, Point } from '../../../core/api/scans';
import { areaOf, centreOf, holds } from '../../../core/boxes';
import { useScanChange } from '../../components/look/useScanChange';
import { useNotice } from '../../components/feedback/Notices';
import { isChosen } from '../../utils/format/look';
import { useAppSelector } from '../../utils/store/hooks';
import { selectHasAccess, selectOnline } from '../../utils/store/selectors';
import type { ScanChange } from '../../utils/store/thunks/pointing';
import type { ResultItem } from '../../utils/store/useScanResult';

export interface Pointing {
  chosen: ResultItem | undefined;
  choose(itemId: string | undefined): void;
  /** The next box is the chosen item's. */
  reboxing: boolean;
  setReboxing(reboxing: boolean): void;
  /** What the server is looking at. */
  asked: Box | undefined;
  tap(point: Point): void;
  draw(box: Box): void;
  readPerson(index: number): void;
}

/** What a tap or a drawn box on a scan's photo does. One question is asked at a time. */
export function usePointing(
  scanId: string,
  { items, people }: { items: readonly ResultItem[]; people: readonly Person[] },
  reboxId: string | undefined,
): Pointing {
  const { run } = useScanChange(scanId);
  const notify = useNotice();
  const canAsk = useAppSelector((state) => selectOnline(state) && selectHasAccess(state));
  const [choice, setChoice] = useState<string | Point | undefined>(reboxId);
  const [wantsBox, setReboxing] = useState(reboxId !== undefined);
  const [asked, setAsked] = useState<Box>();
  const isAsking = useRef(false);

  const itemAt = (point: Point) =>
    minBy(
      items.filter(({ box }) => holds(box, point)),
      ({ box }) => areaOf(box),
    );
  const chosen = typeof choice === 'object' ? itemAt(choice) : items.find(({ id }) => id === choice);
  const reboxing = wantsBox && chosen !== undefined;

  async function ask(about: Box, change: ScanChange, touched?: Point): Promise<void> {
    if (isAsking.current) return;
    isAsking.current = true;
    setAsked(about);
    const outcome = await run(change);
    isAsking.current = false;
    setAsked(undefined);
    if (outcome.ok) {
      setChoice(outcome.value ?? touched);
      return setReboxing(false);
    }
    // A tap in a listed box still opens that item. It may have been meant for a smaller piece, so a fault is told.
    const listed = 'target' in change && touched && itemAt(touched);
    if (listed) setChoice(listed.id);
    if (!listed || outcome.failure.code !== 'nothing_there') notify({ message: outcome.failure.message });
  }

  function tap(point: Point): void {
    if (reboxing) return;
    const listed = itemAt(point);
    // A box holds more than its piece, so the server decides wherever it can.
    if (listed && !canAsk) return setChoice(listed.id);
    const here = people.filter(({ box }) => holds(box, point));
    const person = minBy(here, ({ box }) => Math.abs(centreOf(box).x - point.x));
    if (person && !isChosen(person) && !listed)
      void ask(person.box, { person: people.indexOf(person) }, point);
    else void ask({ ...point, w: 0, h: 0 }, { target: { point } }, point);
  }

  function draw(box: Box): void {
    if (Math.min(box.w, box.h) < LEAST_BOX_SIDE) return;
    void ask(box, reboxing && chosen ? { itemId: chosen.id, correction: { box } } : { target: { box } });
  }

  return {
    chosen,
    choose: (itemId) => reboxing || setChoice(itemId),
    reboxing,
    setReboxing,
    asked,
    tap,
    draw,
    readPerson: (index) => void ask(people[index]!.box, { person: index }, centreOf(people[index]!.box)),
  };
}
