// The phone's one reply for a scan, flattened by normalizr, beside the terms that asked for it.
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { normalize, schema } from 'normalizr';
import type { Match } from '../../../core/api/products';
import type { HeldResult, Reply } from './types';

// A match's id is its product's, but its score belongs to the item, and two items can match one product.
const match = new schema.Entity<Match>(
  'matches',
  {},
  { idAttribute: ({ id }, owner) => `${owner.itemId ?? owner.id}/${id}` },
);
const replyShape = {
  items: [new schema.Entity('items', { matches: [match], options: [match] })],
  look: { picks: [{ match }] },
};
const KEPT = ['id', 'revision', 'terms', 'status', 'items', 'people', 'original', 'look', 'stillReading'];

export function holdReply(reply: Reply, earlier?: HeldResult): HeldResult {
  const kept = pick(reply, KEPT);
  const { result, entities } = normalize<unknown, Partial<HeldResult>, HeldResult['reply']>(kept, replyShape);
  const { matches = {} } = entities;
  // An unchanged match stays the same object, so that its card is not drawn again.
  for (const [key, before] of Object.entries(earlier?.matches ?? {}))
    if (isEqual(matches[key], before)) matches[key] = before;
  return { reply: result, items: entities.items ?? {}, matches };
}

/** Not normalizr's `denormalize`, which copies each match. */
export function replyOf({ reply, items, matches }: HeldResult): Reply {
  const matchAt = (key: string): Match => matches[key]!;
  const { look } = reply;
  return {
    ...reply,
    items: reply.items.map((id) => {
      const item = items[id]!;
      return { ...item, matches: item.matches.map(matchAt), options: item.options?.map(matchAt) };
    }),
    look: look && { ...look, picks: look.picks.map((one) => ({ ...one, match: matchAt(one.match) })) },
  };
}

/** Earlier versions stored several replies merged. That answers no terms, so it opens as a preview. */
export function upgradeResult(
  id: string,
  stored: HeldResult & Pick<Reply, 'people' | 'original'> & { itemIds?: string[] },
): HeldResult {
  const { itemIds, items, matches, people, original } = stored;
  if (!itemIds) return stored;
  return {
    reply: { id, revision: 0, terms: null, status: 'done', items: itemIds, people, original },
    items,
    matches,
  };
}
