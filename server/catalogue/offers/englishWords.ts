import type { Sense, Words } from './senses.ts';

/** Words that mean one thing wherever a shop files them. Plurals in -s and -es are implied. */
export const FIRM: Words = {
  top: 'top, tunic, bodysuit, bustier, henley, corset top',
  't-shirt': 't shirt, tshirt, tee, tee shirt',
  'long-sleeve top': 'longsleeve',
  shirt: 'shirt, dress shirt, tuxedo shirt',
  blouse: 'blouse',
  'polo shirt': 'polo shirt',
  'tank top': 'tank top, vest top, camisole, singlet',
  sweater: 'sweater, jumper, sweater vest',
  sweatshirt: 'sweatshirt, sweat shirt',
  hoodie: 'hoodie, hoody, hooded sweatshirt, hooded top',
  kurta: 'kurta, kurti, kurtha, kameez',
  bottom: 'bottoms, capris',
  jeans: 'jeans',
  trousers:
    'trouser, pant, chino, slacks, culottes, churidar, suit trouser, suit pant, dress pant, dress trouser, tuxedo trouser, tuxedo pant',
  leggings: 'legging, jegging, running tight, yoga tight, training tight',
  joggers: 'jogger, sweatpant, sweat pant, track pant, jogging pant, jogging bottoms, tracksuit bottoms',
  shorts: 'shorts, bermudas, boardshorts',
  skirt: 'skirt, miniskirt, skort, suit skirt',
  dress:
    'dress, sundress, shirtdress, minidress, gown, pinafore, lehenga, lehnga, lehenga choli, salwar kameez, shalwar kameez, salwar suit, anarkali, shirt dress, t shirt dress, tshirt dress, sweater dress, ' +
    'jumper dress, blazer dress, tank dress, co ord set, coord set, coordinated set, matching set, two piece set, 2 piece set',
  jumpsuit:
    'jumpsuit, playsuit, romper, dungaree, overalls, boilersuit, boiler suit, jump suit, catsuit, coverall',
  sari: 'saree',
  abaya: 'abaya, abayah, jilbab, abaya dress, abaya maxi dress',
  kaftan:
    'kaftan, caftan, kaftan dress, caftan dress, kaftan maxi dress, caftan maxi dress, kaftankleid, kaftano, caftano, jalabiya, djellaba, boubou',
  outerwear: 'outerwear, outwear, poncho',
  jacket: 'jacket, anorak, windbreaker, shacket, blouson jacket, jean jacket, jeans jacket',
  blazer: 'blazer, suit jacket, sport coat, sportcoat, pantsuit, trouser suit, pant suit, skirt suit',
  coat: 'coat, overcoat, raincoat, peacoat, trenchcoat, parka',
  cardigan: 'cardigan, cardi, cardigan sweater, shrug, bolero',
  vest: 'gilet, waistcoat, bodywarmer, body warmer, puffer vest, down vest',
  shoes: 'shoe, footwear, slipper, clog, brogue, espadrille, derbies, dress shoe, mary janes',
  sneakers: 'sneaker, trainers, plimsoll, running shoe',
  boots: 'boot, bootie, wellies, wellingtons',
  heels: 'heels, pumps, stiletto, court shoe, high heel',
  sandals: 'sandal, flip flop',
  flats: 'flats, ballet flat, ballet pump',
  loafers: 'loafer, moccasin',
  bag: 'bag, briefcase, fanny pack, bumbag, belt bag, minaudiere',
  handbag: 'handbag, shoulder bag, satchel',
  'tote bag': 'tote',
  clutch: 'clutch',
  'crossbody bag': 'crossbody, cross body, messenger bag',
  backpack: 'backpack, rucksack, daypack',
  'duffel bag': 'duffel bag, duffle bag, holdall, weekender bag',
  accessory: 'headband, scrunchie, hair clip, earmuffs, cufflink, suspenders, pocket square',
  hat: 'hat, beanie, bucket hat, toque, beret, fedora, snapback, baseball cap, balaclava',
  scarf: 'scarf, scarves, snood, bandana, pashmina, dupatta, headscarf',
  hijab: 'hijab, hijaab, hidjab, hiyab, hijab scarf, khimar, kopftuch, hoofddoek',
  belt: 'belt',
  sunglasses: 'sunglasses',
  watch: 'watch, wristwatch',
  gloves: 'glove, mitten',
  tie: 'necktie, bow tie, bowtie',
  jewellery: 'jewellery, jewelry, brooch, anklet',
  necklace: 'necklace, choker, locket',
  bracelet: 'bracelet, bangle',
  earrings: 'earring, ear cuff',
  underwear:
    'underwear, lingerie, bra, bralette, briefs, boxers, boxer short, knickers, panties, panty, sock, hosiery, ' +
    'stockings, pantyhose, shapewear, undershirt, swimwear, swimsuit, sleepwear, nightwear, nightgown, ' +
    'nightdress, night dress, nightshirt, bathrobe, dressing gown, swim suit, swimming suit, bathing suit, wetsuit, wet suit, ' +
    'robe set, nightie, underpants, intimates',
  other:
    'gift card, giftcard, voucher, wallet, cardholder, card holder, keychain, keyring, key ring, lanyard, coin purse, ' +
    'mug, water bottle, beach towel, yoga mat, notebook, hanger, cleaner, bag charm, shoe bag, garment bag, dust bag, ' +
    'shoe accessories, shoe horn, umbrella, garden hose, mantel clock, card case, laptop sleeve, ' +
    'shoelace, shoe lace, shoe polish, shoe care, shoe tree, shoe rack, insole, watch strap, watch band, bag strap, ' +
    'belt buckle, jewellery box, jewelry box, phone case, suitcase, lunch bag, sleeping bag, wash bag, ' +
    'toiletry bag, laundry bag, bean bag, tea bag, table top, nail polish, perfume, soap, skincare, cosmetics, ' +
    'furniture, electronics, homeware, sewing pattern, knitting pattern, wig',
};

/** Things that are not worn, after which clothes are also named: "Blanket Coat", "Pillow Bag". */
export const NAMESAKES = 'bottle, towel, blanket, cushion, pillow, candle, poster, sticker, mat';

/** Words that the shop's own filing decides. Without one they take their first sense. */
export const LOOSE: Record<string, Sense[]> = {
  tank: ['tank top'],
  cami: ['tank top'],
  polo: ['polo shirt'],
  pullover: ['sweater'],
  knitwear: ['sweater'],
  turtleneck: ['top'],
  jersey: ['top'],
  overshirt: ['shirt', 'jacket'],
  fleece: ['sweatshirt', 'jacket'],
  vest: ['vest', 'tank top'],
  'button down': ['shirt'],
  'button up': ['shirt'],
  crewneck: ['sweatshirt'],
  corset: ['top'],
  knits: ['sweater'],
  sari: ['sari'],
  suit: ['blazer'],
  tuxedo: ['blazer'],
  'co ord': ['dress'],
  coord: ['dress'],
  overall: ['jumpsuit'],
  tracksuit: ['outerwear'],
  'track suit': ['outerwear'],
  bermuda: ['shorts'],
  cargos: ['trousers'],
  jean: ['jeans'],
  short: ['shorts'],
  capri: ['bottom'],
  tight: ['underwear', 'leggings'],
  robe: ['underwear', 'dress'],
  thong: ['underwear', 'sandals'],
  trunks: ['underwear'],
  bomber: ['jacket'],
  puffer: ['jacket'],
  trench: ['coat'],
  cape: ['outerwear'],
  kimono: ['outerwear'],
  trainer: ['sneakers'],
  'high top': ['sneakers'],
  'hi top': ['sneakers'],
  'low top': ['sneakers'],
  pump: ['heels'],
  heel: ['heels'],
  slingback: ['heels'],
  wedge: ['shoes'],
  'slip on': ['shoes'],
  derby: ['shoes'],
  oxford: ['shoes', 'shirt'],
  'lace ups': ['shoes'],
  'monk strap': ['shoes'],
  'mary jane': ['flats'],
  ballerina: ['flats'],
  slide: ['sandals'],
  slider: ['sandals'],
  mule: ['shoes'],
  purse: ['handbag'],
  pouch: ['clutch'],
  hobo: ['handbag'],
  wristlet: ['clutch'],
  'top handle': ['handbag'],
  shopper: ['tote bag'],
  messenger: ['crossbody bag'],
  duffel: ['duffel bag', 'coat'],
  duffle: ['duffel bag', 'coat'],
  cap: ['hat'],
  visor: ['hat'],
  eyewear: ['sunglasses'],
  stole: ['scarf'],
  headwear: ['hat'],
  shawl: ['scarf'],
  tie: ['tie'],
  ring: ['ring'],
  pendant: ['necklace'],
  cuff: ['bracelet'],
  hoops: ['earrings'],
  studs: ['earrings'],
};

/** Phrases that describe a garment and only look like the name of one. */
export const DESCRIPTIONS =
  'short sleeve, short sleeved, cap sleeve, tie dye, tie front, tie waist, tie neck, tie back, boot cut, ' +
  'polo neck, shawl collar, cap toe, top stitch, zip top, roll top, flat top, bottle green, paper bag, ' +
  'black watch, o ring, d ring, ring spun, bell bottom, shelf bra, built in bra, pull on, pull up, pull over, basket weave, ' +
  'hard rock, body con';
