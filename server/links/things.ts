// Reading schema.org items, whose every value comes from a stranger's page.

/** An item as JSON-LD writes it. Microdata is brought into the same shape. */
export type Thing = Record<string, unknown>;

/** The most that is kept of any list on a page. */
export const MAX_FOUND = 500;
/** No name or price comes near it, and a longer address is refused by most servers. */
export const MAX_VALUE_LENGTH = 8000;

const MAX_LEVELS = 5;
/** The ways from a page's top to its own item. Lists and related products lie under other properties. */
const WRAPPERS = ['@graph', 'mainEntity', 'itemOffered'];

const isThing = (value: unknown): value is Thing => typeof value === 'object' && value !== null;

/** Microdata's names are kept in lower case, since pages get their case wrong. */
export function valuesOf(thing: Thing, name: string): unknown[] {
  const value = thing[name] ?? thing[name.toLowerCase()] ?? [];
  return Array.isArray(value) ? value.slice(0, MAX_FOUND) : [value];
}

export const thingsOf = (thing: Thing, name: string): Thing[] => valuesOf(thing, name).filter(isThing);

/** A value may be an item in its turn, as a brand or a picture often is. `inner` are the properties to read then. */
export function textsOf(thing: Thing, name: string, inner: string[] = []): string[] {
  return valuesOf(thing, name)
    .flatMap((value) => (isThing(value) ? inner.flatMap((one) => valuesOf(value, one).slice(0, 1)) : [value]))
    .flatMap((value) => (typeof value === 'string' || typeof value === 'number' ? String(value) : []))
    .flatMap((text) => (text.length <= MAX_VALUE_LENGTH && text.trim()) || []);
}

export const textOf = (thing: Thing, name: string): string =>
  textsOf(thing, name, ['name', '@value', '@id'])[0] ?? '';

/** The items of a type that are at the top of the page, or in a wrapper there. */
export function thingsOfType(type: RegExp, things: Thing[], level = 0): Thing[] {
  const isOfType = (thing: Thing): boolean => textsOf(thing, '@type').some((name) => type.test(name));
  const wrappers = level < MAX_LEVELS ? things.filter((thing) => !isOfType(thing)) : [];
  const inner = new Set(wrappers.flatMap((thing) => WRAPPERS.flatMap((name) => thingsOf(thing, name))));
  return [
    ...things.filter(isOfType),
    ...(inner.size > 0 ? thingsOfType(type, [...inner].slice(0, MAX_FOUND), level + 1) : []),
  ].slice(0, MAX_FOUND);
}
