import { areaOf } from '../../../core/boxes.ts';
import type { PhotoView } from '../../vision/types.ts';
import { UNNAMED, type Garment } from '../offers/classify.ts';
import type { Offer } from '../offers/readOffer.ts';
import { Skip } from '../offers/Skip.ts';
import type { KnownProduct } from './matchStored.ts';

/** Ends the version of a picture that has settled this doubt, so that it does so once and not at every refresh. */
export const doubtMark = ({ doubt, category }: Offer): string =>
  !doubt ? '' : doubt === 'unnamed' ? ' unnamed' : ` ${category} or ${doubt.category}`;

/** What a doubtful product was last found to be, where that still holds or nothing better is known. */
export function settledBefore(offer: Offer, stored: KnownProduct | null): Garment | null {
  const holds =
    offer.doubt === 'unnamed' || (offer.doubt && stored?.imageVersion?.endsWith(doubtMark(offer)));
  return stored && holds ? { category: stored.category, kind: stored.kind } : null;
}

/** A shop's picture is about its largest piece. That overrules the filing only if nothing of the filed sort is seen. */
export async function settleCategory(
  { title, category, kind, doubt }: Offer,
  view: PhotoView,
): Promise<Garment | Skip> {
  const seen = (await view.detect()).toSorted((a, b) => areaOf(b.box) - areaOf(a.box));
  const [largest] = seen;
  if (doubt === 'unnamed') {
    return largest
      ? { category: largest.category, kind: null }
      : new Skip(`${UNNAMED}, and the picture shows none`, title);
  }
  const isMisfiled =
    doubt && largest?.category === doubt.category && seen.every((piece) => piece.category !== category);
  return isMisfiled ? doubt : { category, kind };
}
