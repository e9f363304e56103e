import * as z from 'zod';

export const SIZED_CATEGORIES = ['top', 'bottom', 'dress', 'outerwear', 'shoes'] as const;
export type SizedCategory = (typeof SIZED_CATEGORIES)[number];

const SIZE_SYSTEMS = ['letters', 'US', 'UK', 'EU', 'waist'] as const;
export type SizeSystem = (typeof SIZE_SYSTEMS)[number];

/** Sizes are never converted between systems, since every brand has its own table. */
export interface Size {
  system: SizeSystem;
  value: string;
}

export type Sizes = Partial<Record<SizedCategory, Size>>;

export const LETTERS = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', '3XL', '4XL', '5XL'];

const steps = (first: number, last: number, step: number): string[] =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => String(first + index * step));

const GARMENT = {
  letters: LETTERS,
  US: ['00', ...steps(0, 28, 2)],
  UK: steps(2, 32, 2),
  EU: steps(30, 62, 2),
};
const CHESTS = steps(34, 52, 2);

/** What a shopper can choose from: each category's systems, with their sizes from the smallest. */
export const SIZE_CHOICES: Record<SizedCategory, Partial<Record<SizeSystem, string[]>>> = {
  top: GARMENT,
  bottom: { ...GARMENT, waist: steps(23, 48, 1) },
  dress: GARMENT,
  outerwear: { ...GARMENT, US: [...GARMENT.US, ...CHESTS], UK: [...GARMENT.UK, ...CHESTS] },
  shoes: { US: steps(4, 16, 0.5), UK: steps(2, 15, 0.5), EU: steps(34, 50, 0.5) },
};

export const isSized = (category: string): category is SizedCategory =>
  SIZED_CATEGORIES.some((sized) => sized === category);

export const isSizeChoice = (category: SizedCategory, { system, value }: Size): boolean =>
  SIZE_CHOICES[category][system]?.includes(value) ?? false;

export const sizesSchema = z
  .partialRecord(z.enum(SIZED_CATEGORIES), z.object({ system: z.enum(SIZE_SYSTEMS), value: z.string() }))
  .refine(
    (sizes) =>
      SIZED_CATEGORIES.every((category) => !sizes[category] || isSizeChoice(category, sizes[category])),
    'Each size must be one that its category and system have',
  );

/** "M", "EU 39" or "W30". */
export function sizeLabel({ system, value }: Size): string {
  if (system === 'letters') return value;
  return system === 'waist' ? `W${value}` : `${system} ${value}`;
}

/*
 * A size that a shop sells is kept as a list of keys, so that the database can test it by overlap. It has one
 * for each size that it fits ("letters:M"), and "EU:?" for each system in which it says nothing.
 */

export const ONE_SIZE_KEY = 'any';
export const sizeKey = ({ system, value }: Size): string => `${system}:${value}`;
const unknownKey = (system: SizeSystem): string => `${system}:?`;

export const keysOfSizes = (fitted: Size[]): string[] => [
  ...new Set(fitted.map(sizeKey)),
  ...SIZE_SYSTEMS.filter((system) => fitted.every((size) => size.system !== system)).map(unknownKey),
];

export const isUnread = (keys: readonly string[]): boolean => keys.every((key) => key.endsWith('?'));

/** A shop's size is shown to this shopper if it has one of these keys. The surest comes first. */
export const acceptedKeys = (size: Size): string[] => [sizeKey(size), ONE_SIZE_KEY, unknownKey(size.system)];

/** In the order of `acceptedKeys`. A card shows the size, "One size" or "Check size". */
export const FITS = ['exact', 'one_size', 'unknown'] as const;
export type Fit = (typeof FITS)[number];

/** Null if the shop's size is another one of the shopper's system. */
export const fitOf = (keys: readonly string[], size: Size): Fit | null =>
  FITS[acceptedKeys(size).findIndex((key) => keys.includes(key))] ?? null;
