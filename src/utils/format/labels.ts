import type { SourceType } from '../../../core/api/scans';
import type { Aspect, Cut, Difference } from '../../../core/cut';
import type { Plan } from '../../../core/entitlement';
import type { Category, Department, Style } from '../../../core/taxonomy';

export const STYLE_LABELS: Record<Style, { name: string; detail: string }> = {
  bargain: { name: 'Bargain', detail: 'The look for as little as possible' },
  fair_quality: { name: 'Fair quality', detail: 'Well made, at a fair price' },
  designer: { name: 'Designer', detail: 'Designer labels first' },
};

export const CATEGORY_LABELS: Record<Category, string> = {
  top: 'Tops',
  bottom: 'Bottoms',
  dress: 'Dresses',
  outerwear: 'Outerwear',
  shoes: 'Shoes',
  bag: 'Bags',
  accessory: 'Accessories',
  jewellery: 'Jewellery',
};

export const DEPARTMENT_LABELS: Record<Department, string> = { all: 'All', women: 'Women', men: 'Men' };

type CutLabels = { [Name in Aspect]: Record<NonNullable<Cut[Name]>, { name: string; detail?: string }> };

const CUT_LABELS: CutLabels = {
  length: {
    mini: { name: 'Mini', detail: 'Above the knee' },
    midi: { name: 'Midi', detail: 'From the knee to the calf' },
    maxi: { name: 'Maxi', detail: 'To the ankle or the floor' },
  },
  sleeves: { none: { name: 'Sleeveless' }, short: { name: 'Short sleeves' }, long: { name: 'Long sleeves' } },
  pattern: {
    plain: { name: 'Plain', detail: 'One colour' },
    striped: { name: 'Striped', detail: 'Across or down' },
    checked: { name: 'Checked', detail: 'Gingham, plaid or tartan' },
    print: { name: 'Print', detail: 'Flowers, dots or any pattern all over' },
    graphic: { name: 'Graphic', detail: 'A picture, a logo or words' },
  },
};

export const cutLabel = <Name extends Aspect>(
  aspect: Name,
  value: NonNullable<Cut[Name]>,
): { name: string; detail?: string } => CUT_LABELS[aspect][value];

export const DIFFERENCE_LABELS: Record<Difference, string> = {
  shorter: 'Shorter',
  longer: 'Longer',
  sleeveless: CUT_LABELS.sleeves.none.name,
  short_sleeves: CUT_LABELS.sleeves.short.name,
  long_sleeves: CUT_LABELS.sleeves.long.name,
  plain: CUT_LABELS.pattern.plain.name,
  patterned: 'Patterned',
};

export const PLAN_LABELS: Record<Plan, { name: string; period: string }> = {
  weekly: { name: 'Weekly', period: 'week' },
  yearly: { name: 'Yearly', period: 'year' },
};

export const SOURCE_LABELS: Record<SourceType, string> = {
  camera: 'Camera',
  upload: 'Photo library',
  share_image: 'Shared photo',
  share_url: 'Shared post',
};

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** For a heading: in the display face a lone 1 reads as an I. */
export const itemsHeading = (count: number): string => (count === 1 ? 'One item' : countOf(count, 'item'));

/** "shop.example" of a web address. React Native's URL class cannot be relied on to parse one. */
export const siteOf = (url: string): string | undefined =>
  /https?:\/\/(?:[^/?#\s]*@)?(?:www\.)?([^/?#:\s]+)/i.exec(url)?.[1];
