import { folded } from './lexicon.ts';
import type { Sense } from './senses.ts';

/** Ids of Google's product taxonomy (2021-09-21): Apparel & Accessories, and the bags of Luggage & Bags. */
const IDS: Partial<Record<Sense, number[]>> = {
  top: [212, 3455],
  bottom: [204, 3951, 3128, 5552, 7003, 5514, 5674, 7281, 7236],
  shorts: [207, 3188, 5378, 5379],
  leggings: [3729],
  skirt: [1581, 6229, 6228, 2331, 5344],
  dress: [2271, 5441, 5329, 5330, 6031],
  jumpsuit: [5182, 5250, 7132],
  outerwear: [203, 5598, 6006, 5673, 5678, 5677],
  vest: [1831, 5461],
  shoes: [187],
  bag: [3032, 101, 104],
  backpack: [100],
  'duffel bag': [103],
  'crossbody bag': [106],
  'tote bag': [5608],
  accessory: [
    167, 168, 543586, 171, 502988, 543646, 543645, 543644, 1662, 1483, 5914, 179, 180, 193, 6238, 7230,
  ],
  hat: [173, 2020, 7054, 5939, 1786],
  scarf: [177, 543673, 543674],
  belt: [169],
  gloves: [170],
  tie: [176],
  sunglasses: [178],
  watch: [201],
  jewellery: [188, 189, 190, 192, 197, 6463],
  bracelet: [191],
  earrings: [194],
  necklace: [196],
  ring: [200],
  children: [
    182, 5408, 5549, 5424, 5425, 5622, 5412, 5423, 5409, 5410, 5411, 5621, 5422, 5623, 5624, 5625, 5626,
  ],
  underwear: [
    213, 214, 215, 5327, 1772, 2563, 2160, 1675, 1807, 2963, 1578, 209, 2745, 2562, 5834, 211, 208, 5513,
    2580, 2302,
  ],
};

/** Apparel, Clothing, Activewear, Loungewear, Suits and the like, where the title has to say what it is. */
const BROAD = new Set([
  166, 1604, 5322, 5697, 5460, 5517, 5713, 7313, 1594, 5183, 1516, 1580, 5388, 5343, 2306, 3598, 5909, 6551,
  5181, 5483, 8248,
]);

const SENSE_OF_ID = new Map(
  (Object.entries(IDS) as [Sense, number[]][]).flatMap(([sense, ids]) =>
    ids.map((id) => [id, sense] as const),
  ),
);

/** How the roots outside clothing and bags begin, in English, German, French, Spanish, Italian and Dutch. */
const OTHER_ROOTS = new RegExp(
  `^(${[
    'animals & pet|arts & entertainment|baby & toddler|business & industrial|cameras & optics|electronics|food, bev',
    'furniture|hardware|health & beauty|home & garden|mature|media|office supplies|religious & ceremonial|software',
    'sporting goods|toys & games|vehicles & parts',
    'tiere &|kunst & unter|baby & kleinkind|wirtschaft &|kameras &|elektronik|nahrungsmittel|mobel|heimwerker',
    'gesundheit &|heim & garten|fur erwachsene|medien|burobedarf|religion &|sportartikel|spielzeug|fahrzeuge &',
    'animaux et|arts et loisirs|bebes et|entreprise et|appareils (photo|electro)|alimenta|meubles|quincaillerie',
    'sante et beaute|maison et jardin|fournitures de bureau|logiciels|equipements sportifs|jeux et jouets|vehicules et',
    'productos para (mascotas|adultos)|arte y ocio|bebes y|economia e|camaras y|electronica|mobiliario|bricola',
    'salud y belleza|casa y jardin|material de oficina|equipamiento deportivo|juegos y juguetes|vehiculos y',
    'articoli (per animali|per adulti|sportivi)|arte e intra|fotocamere e|elettronica|arredamento',
    'salute e bellezza|casa e giardino|giochi e|veicoli e',
    "dieren|kunst en enter|baby en peuter|camera's en|elektronica|meubelen|bouwmaterialen|gezondheid en|huis en tuin",
    'volwassenen > ero|kantoorartikelen|speelgoed en|voertuigen en',
  ].join('|')})`,
);

/**
 * What a Google category says by its id, or by a root outside clothing. Undefined where it says neither:
 * the words of a path are read like any product type.
 */
export function taxonomySense(category: string): Sense | undefined {
  const id = Number(/^\d+(?=$|\.0$| - )/.exec(category)?.[0]);
  if (!id) return OTHER_ROOTS.test(folded(category)) ? 'other' : undefined;
  return BROAD.has(id) ? undefined : (SENSE_OF_ID.get(id) ?? 'other');
}
