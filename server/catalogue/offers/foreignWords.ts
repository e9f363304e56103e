import type { Words } from './senses.ts';

// Lower case, with no accents. Plurals in -s and -es are implied, and others are written out.

/** French, Spanish and Italian, which name a thing first: a "veste en jeans" is a jacket. */
export const ROMANCE: Words = {
  top: 'haut, tunique, caraco, tunica, maglia, maglie',
  't-shirt': 'camiseta, maglietta, magliette, playera, remera',
  shirt: 'camisa, camicia, camicie, surchemise',
  blouse: 'chemisier, blusa, camicetta, camicette',
  'tank top': 'debardeur, camiseta de tirantes, canotta, canotte, canottiera',
  sweater: 'chandail, sueter, maglione, maglioni, maglieria, dolcevita',
  sweatshirt: 'sudadera, felpa, felpe',
  hoodie: 'sweat a capuche, sudadera con capucha, felpa con cappuccio',
  jeans: 'vaquero, pantalon vaquero, pantalones vaqueros',
  trousers: 'pantalon, pantacourt, pantalone, pantaloni',
  shorts: 'short en jean, pantalon corto, pantalones cortos, pantaloncini, pantaloncino',
  skirt: 'jupe, minijupe, falda, minifalda, gonne, minigonna, minigonne',
  dress: 'vestido, abito, abiti, vestito, vestiti',
  jumpsuit: 'combinaison, combishort, salopette, monopezzi',
  outerwear: 'vetements d exterieur, abbigliamento per esterno, capispalla',
  jacket:
    'veste, doudoune, coupe vent, chaqueta, cazadora, giacca, giacche, giubbotto, giubbotti, piumino, piumini',
  blazer: 'tailleur, veste de costume, abiti da uomo, abito da uomo',
  coat: 'manteau, manteaux, impermeable, abrigo, gabardina, chaqueton, cappotto, cappotti, impermeabile',
  cardigan: 'rebeca',
  vest: 'chaleco, smanicato',
  shoes: 'chaussure, chausson, soulier, sabot, zapato, calzado, alpargata, zueco, scarpa, scarpe, calzature',
  sneakers: 'zapatilla, scarpe da ginnastica',
  boots: 'botte, bottine, bota, botin, stivale, stivali, stivaletto, stivaletti',
  heels: 'escarpin, zapatos de tacon, tacones, decollete',
  sandals: 'sandale, tongs, claquette, sandalia, chancla, sandalo, sandali, infradito, ciabatte',
  flats: 'ballerine, bailarina',
  loafers: 'mocassin, mocasin, mocassino, mocassini',
  bag: 'sac, sacoche, bolso, rinonera, borsa, borse, marsupio',
  handbag: 'sac a main, sacs a main, bolso de mano, bolsos de mano, borsetta, borsette',
  'tote bag': 'cabas, sac cabas',
  clutch: 'pochette',
  'crossbody bag': 'sac bandouliere, sac a bandouliere, bandolera, bolso bandolera, borsa a tracolla',
  backpack: 'sac a dos, sacs a dos, mochila, zaino, zaini',
  hat: 'chapeau, chapeaux, casquette, sombrero, gorra, gorro, cappello, cappelli, berretto, berretti',
  scarf: 'echarpe, bufanda, panuelo, sciarpa, sciarpe',
  belt: 'ceinture, cinturon, cintura, cinture',
  sunglasses: 'lunettes de soleil, gafas de sol, occhiali da sole',
  watch: 'montre, reloj, orologio, orologi',
  gloves: 'gants, guante, guanti',
  tie: 'cravate, corbata, cravatta, cravatte',
  jewellery: 'bijou, bijoux, joya, joyeria, bisuteria, gioielli, gioielleria',
  necklace: 'collier, pendentif, colgante, collares, collana, collane, ciondolo',
  bracelet: 'pulsera, bracciale, bracciali, braccialetto, braccialetti',
  earrings: 'boucles d oreille, boucle d oreille, pendiente, arete, orecchini',
  ring: 'bague, anillo, anello, anelli',
  underwear:
    'sous vetement, soutien gorge, soutiens gorge, chaussette, collant, calecon, peignoir, robe de chambre, ' +
    'robes de chambre, chemise de nuit, chemises de nuit, nuisette, vetements de nuit, maillot de bain, ' +
    'maillots de bain, short de bain, haut de maillot, ropa interior, lenceria, sujetador, braga, braguita, ' +
    'calzoncillo, calcetin, pijama, camison, albornoz, ropa de dormir, banador, traje de bano, trajes de bano, ' +
    'ropa de bano, biancheria intima, intimo, reggiseno, reggiseni, mutande, calze, calzini, pigiama, pigiami, ' +
    'camicia da notte, abbigliamento da notte, accappatoio, costume da bagno, costumi da bagno',
  other:
    'carte cadeau, portefeuille, porte monnaie, porte cle, parapluie, parfum, valise, sac de couchage, ' +
    'accessoires pour chaussures, tarjeta regalo, monedero, llavero, paraguas, maleta, toalla, ' +
    'accesorios para zapatos, carta regalo, portafoglio, portafogli, portachiavi, ombrello, profumo, valigia, ' +
    'accessori per scarpe',
};

/** Also English words, so they count only as a name's first word, or where the shop's filing agrees. */
export const ROMANCE_LOOKALIKES: Words = {
  shirt: 'chemise',
  sweater: 'pull',
  sweatshirt: 'sweat',
  skirt: 'gonna',
  dress: 'conjunto, ensemble, completo, completi',
  jumpsuit: 'mono, tuta, tute',
  jacket: 'blouson',
  blazer: 'americana, traje, costume',
  sneakers: 'basket',
  hat: 'bonnet',
  scarf: 'foulard',
  necklace: 'collar',
};

/** German and Dutch. These also end longer words: a "Sommerkleid" is a "Kleid". */
export const GERMANIC: Words = {
  top: 'oberteil, oberteile, tunika, tuniek, bovenstukje',
  't-shirt': 'langarmshirt',
  shirt: 'hemd, hemden',
  blouse: 'bluse, blusen',
  sweater: 'pulli, trui, truien',
  hoodie: 'kapuzenpullover',
  trousers: 'hose, hosen, broek, broeken',
  joggers: 'jogginghose, jogginghosen, joggingbroek',
  shorts: 'kurze hose, kurze hosen, korte broek, korte broeken',
  skirt:
    'rocke, rokje, rokken, minirock, midirock, maxirock, jeansrock, faltenrock, wickelrock, plisseerock, ' +
    'lederrock, strickrock, bleistiftrock, sommerrock, damenrock, cordrock, hosenrock',
  dress: 'kleid, kleider, jurk, jurken, jurkje',
  jumpsuit: 'latzhose, einteiler, tuinbroek',
  outerwear: 'uberbekleidung, buitenkleding',
  jacket: 'jacke, jacken, jasje, jassen, spijkerjas',
  blazer: 'sakko, anzug, anzuge, colbert, pakken',
  coat: 'mantel, winterjas, regenjas, tussenjas',
  cardigan: 'strickjacke, strickjacken, vesten',
  vest: 'weste, westen',
  shoes: 'schuh, schuhe, schoen, schoenen, pantolette, pantoletten, instapper',
  sneakers: 'turnschuh, turnschuhe',
  boots: 'stiefel, stiefelette, stiefeletten, laars, laarzen, laarsje',
  sandals: 'sandalen, sandalette, sandaletten, sandaal',
  bag: 'tasche, taschen, tassen, tasje, heuptas',
  handbag: 'handtasche, handtaschen, handtas, handtassen, schoudertas',
  'crossbody bag': 'umhangetasche, umhangetaschen',
  backpack: 'rucksacke, rugzak, rugzakken, rugtas',
  hat: 'mutze, mutzen, kappe, strohhut, hoed, hoeden, muts, mutsen',
  scarf: 'schal, halstuch, sjaal',
  belt: 'gurtel, riem, riemen',
  sunglasses: 'sonnenbrille, sonnenbrillen, zonnebril, zonnebrillen',
  watch: 'armbanduhr, armbanduhren, damenuhr, herrenuhr, uhren, horloge',
  gloves: 'handschuh, handschuhe, handschoen, handschoenen',
  tie: 'krawatte, krawatten, stropdas',
  jewellery: 'schmuck, sieraad, sieraden',
  necklace: 'kette, ketten, ketting, kettingen',
  bracelet: 'armband, armbander, armbanden, armreif',
  earrings: 'ohrring, ohrringe, ohrstecker, oorbel, oorbellen',
  underwear:
    'unterwasche, nachtwasche, dessous, bustenhalter, unterhose, unterhosen, unterhemd, unterhemden, socken, ' +
    'strumpfe, strumpfhose, strumpfhosen, nachthemd, nachthemden, schlafanzug, schlafanzuge, schlafhose, ' +
    'bademantel, morgenmantel, bademode, badeanzug, badeanzuge, badehose, badehosen, badeshorts, ondergoed, ' +
    'onderbroek, sokken, nachtkleding, nachtmode, badjas, badjassen, badpak, badpakken, badmode, zwemkleding, zwembroek',
  other:
    'gutschein, geldborse, geldborsen, brieftasche, portemonnaie, schlusselanhanger, regenschirm, koffer, handtuch, ' +
    'schuhpflege, uhrenarmband, lichterkette, cadeaubon, portemonnee, sleutelhanger, paraplu, handdoek',
};

/** Also English words, or too short to tell. The shop's filing overrules them, and they end no longer word. */
export const GERMANIC_LOOKALIKES: Words = {
  skirt: 'rock, rok',
  coat: 'jas',
  blazer: 'pak',
  bag: 'tas',
  hat: 'hut, hute',
  watch: 'uhr',
  ring: 'ringe, ringen',
  underwear: 'bh, beha',
};

/** English words that these languages have taken. Any other in a title shows that it is English: "Bijou Dress". */
export const BORROWED =
  'shirt, t shirt, tshirt, tee shirt, top, pullover, sweatshirt, jeans, shorts, legging, jogger, chino, blazer, ' +
  'cardigan, parka, gilet, sneaker, rucksack, blouse, bustier';
