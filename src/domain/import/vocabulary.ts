import { normalizeName } from '../normalizeName';
import type { Finish } from '../types/catalogue';
import type { Condition, Language } from '../types/collection';

/** Reduces a header or a cell to the form that the tables below use: "Near_Mint" is "nearmint". */
export function toVocabularyKey(text: string): string {
  return normalizeName(text.replace(/#/g, 'number')).replace(/ /g, '');
}

/** Headers of a column that counts only nonfoil copies, beside which “Foil” is a count too. */
export const NONFOIL_COUNT_HEADERS = ['nonfoil', 'nonfoils', 'normal', 'regular'];

/** Space-separated headers of each field. Of two headers of one field, the earlier one is used. */
export const COLUMN_ALIASES = {
  name: 'cardname name card title cardtitle productname englishname simplename kartenname karte nom carte nombre carta nome',
  quantity: `regqty regularqty regularquantity nonfoilqty nonfoilquantity qtynonfoil quantitynonfoil normalqty quantity qty count amount copies quantityx owned qtyowned quantityowned numberowned copiesowned numberofcopies cardcount howmany have stock instock totalqty totalquantity anzahl menge quantite cantidad quantita quantidade ${NONFOIL_COUNT_HEADERS.join(' ')}`,
  foilQuantity: 'foilqty foilquantity foilcount foilcopies qtyfoil quantityfoil',
  cardId: 'scryfallid scryfalluuid jsonid id',
  tcgplayerId: 'tcgplayerproductid tcgplayerid tcgid productid',
  setCode: 'setcode editioncode expansioncode setid setabbreviation code exp',
  setName:
    'setname editionname expansionname set edition expansion cardset expname extension edicion edizione edicao',
  collectorNumber:
    'collectornumber collectorsnumber cardnumber collectorno collectornum cardno setnumber cn number no num nr nummer numero',
  finish: 'finish foil isfoil printing foiling foiled foils premium extras',
  condition:
    'condition cardcondition cond grade quality zustand etat estado condicion condizione condicao',
  language: 'language cardlanguage idlanguage lang sprache langue idioma lingua',
  location:
    'location bindername foldername listname binder box folder storage storagelocation storedin',
  locationType: 'locationtype bindertype listtype',
  purchasePrice:
    'purchaseprice pricebought acquiredprice pricepaid paid boughtfor boughtprice buyprice priceacquired acquisitionprice costbasis myprice kaufpreis',
  currency: 'purchasecurrency purchasepricecurrency currency',
  addedAt:
    'dateadded added addedat addedon datebought purchasedate datepurchased acquireddate dateacquired acquired purchased date lastmodified',
  note: 'note notes comment comments remarks tags',
  proxy: 'proxy isproxy',
  checkPrinting: 'checkprinting',
};
export type Field = keyof typeof COLUMN_ALIASES;

/** Inverts a table of space-separated spellings. */
export function indexSpellings<Value extends string>(
  table: Partial<Record<Value, string>>,
): Map<string, Value> {
  return new Map(
    (Object.entries(table) as [Value, string][]).flatMap(([value, spellings]) =>
      spellings.split(' ').map(spelling => [spelling, value] as const),
    ),
  );
}

export const BOOLEANS = indexSpellings<'true' | 'false'>({
  true: 'true yes y t x 1 10 ja oui si sim wahr vrai verdadero vero',
  false: 'false no n 0 00 none na nein non nao falsch faux falso',
});

export const FINISH_SPELLINGS = indexSpellings<Finish>({
  nonfoil: 'nonfoil normal regular standard notfoil nofoil nf',
  foil: 'foil f premium holo',
  etched: 'etched e',
});

export const CONDITION_SPELLINGS = indexSpellings<Condition>({
  NM: 'nm nearmint mint m mt nmm mnm nmmint mintnearmint nearmintmint new',
  LP: 'lp lightlyplayed lightplayed lightplay goodlightlyplayed sp slightlyplayed excellent ex exc good gd',
  MP: 'mp moderatelyplayed moderateplay played pl verygood vg',
  HP: 'hp heavilyplayed heavyplayed heavyplay',
  DMG: 'dmg damaged d dm poor po',
});

/** The grades that rank lower on Cardmarket's seven-grade scale, which several apps use. */
export const SEVEN_GRADE_SPELLINGS = indexSpellings<Condition>({
  MP: 'lightplayed lp',
  HP: 'played pl',
});
export const SEVEN_GRADE_HEADERS = [
  'manaboxid',
  'bindertype',
  'pricebought',
  'expansioncode',
  'idproduct',
  'idlanguage',
];
export const SEVEN_GRADE_PATTERN = /^(near_?mint|light[_ ]?played|excellent|ex|gd|po)$/i;
export const FIVE_GRADE_PATTERN = /^(mp|hp|dmg)$|(light|moderate|heavi)ly/i;

export const LANGUAGE_SPELLINGS = indexSpellings<Language>({
  en: 'en eng english enus engb englisch anglais ingles inglese',
  es: 'es sp spa spanish espanol spanisch espagnol',
  fr: 'fr fra fre french francais franzosisch frances francese',
  de: 'de ger deu german deutsch allemand aleman tedesco',
  it: 'it ita italian italiano italienisch italien',
  pt: 'pt por ptbr portuguese portugues portuguesebrazil brazilianportuguese',
  ja: 'ja jp jpn jap japanese japanisch japonais japones giapponese',
  ko: 'ko kr kor korean',
  ru: 'ru rus russian',
  zhs: 'zhs zh zhcn zhhans cs cn chs chinese chineses schinese simplifiedchinese chinesesimplified',
  zht: 'zht zhtw zhhant ct tw cht chineset tchinese traditionalchinese chinesetraditional',
  he: 'he hebrew',
  la: 'la latin',
  grc: 'grc ancientgreek greek',
  ar: 'ar arabic',
  sa: 'sa sanskrit',
  ph: 'ph phyrexian',
  qya: 'qya quenya elvish',
  dw: 'dw dwarvish',
});

/** Cardmarket's `idLanguage` 1 to 11, in order. */
export const NUMBERED_LANGUAGES: readonly Language[] = [
  'en',
  'fr',
  'de',
  'es',
  'it',
  'zhs',
  'ja',
  'pt',
  'ru',
  'ko',
  'zht',
];

/** Values of a location type column whose rows need not be owned cards. */
export const LIST_TYPES = ['list', 'wishlist', 'wantlist', 'wants', 'wanted'];

/** A symbol that contains another symbol comes first. */
export const CURRENCY_SYMBOLS = {
  R$: 'BRL',
  CA$: 'CAD',
  C$: 'CAD',
  AU$: 'AUD',
  A$: 'AUD',
  NZ$: 'NZD',
  MX$: 'MXN',
  $: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  zł: 'PLN',
};

/**
 * Retired codes, and the codes of Arena, Magic Online and shops, by the catalogue's code.
 * A retired set's name is written as its significant words in alphabetical order.
 */
export const SET_CODE_ALIASES = indexSpellings<string>({
  plst: 'plist list listreprints boostermystery boosterfoilsmysteryretail mb1 fmb1 phed pagl pctb uplist',
  dom: 'dar',
  con: 'conf cfx',
  lea: '1e',
  leb: '2e',
  '2ed': '2u',
  '3ed': '3e',
  '4ed': '4e',
  '5ed': '5e',
  '6ed': '6e',
  '7ed': '7e',
  '8ed': '8e',
  '9ed': '9e',
  all: 'al',
  mir: 'mi',
  vis: 'vi',
  wth: 'wl',
  tmp: 'te',
  sth: 'st',
  exo: 'ex',
  usg: 'uz',
  ulg: 'ul',
  uds: 'ud',
  mmq: 'mm',
  nem: 'ne nms',
  pcy: 'pr',
  inv: 'in',
  pls: 'ps',
  apc: 'ap',
  ody: 'od',
});

/** Words of set names that differ between apps. Those that map to '' are not significant. */
export const SET_NAME_WORDS = indexSpellings<string>({
  '': 'the core set edition limited magic gathering universes beyond pack series',
  tokens: 'extras token',
  promos: 'promo',
  decks: 'deck',
  fourth: '4th',
  fifth: '5th',
  sixth: '6th classic',
  seventh: '7th',
  eighth: '8th',
  ninth: '9th',
  tenth: '10th',
});
