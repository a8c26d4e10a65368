// Each entry lists the folded spellings of one word. The first is its standard form.

const STREET_TYPES = [
  'st street str strasse straat saint sankt',
  'ave avenue av avenida avda avinguda',
  'blvd boulevard bl bd bv bvar br bulevar',
  'rd road',
  'dr drive doctor doktor',
  'ln lane',
  'ct court',
  'pl place',
  'sq square',
  'ter terrace terr',
  'pkwy parkway pky',
  'hwy highway',
  'expy expressway',
  'cir circle',
  'cres crescent',
  'aly alley',
  'trl trail',
  'way wy',
  'plz plaza pza',
  'cno camino',
  'pje pasaje psje',
  'rbla rambla',
  'calle',
  'rua',
  'rue',
  'via',
  'ul ulica ulitsa',
  'cad caddesi cadde cd',
  'sok sokak sokagi sk',
];

const DIRECTIONS = [
  'n north',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
];

// Articles and titles, which people often omit.
const OPTIONAL_WORDS = [
  ...['the', 'of', 'de', 'del', 'la', 'las', 'los', 'el', 'y', 'du', 'des', 'da', 'do'],
  'gral general gen',
  'cnel coronel',
  'tte teniente',
  'ing ingeniero',
  'pte presidente',
  'prof profesor professor',
];

const NAME_WORDS = ['mt mount', 'ft fort', 'sta santa', 'jr junior', 'hts heights'];

function mapStandardForms(entries: string[]): Map<string, string> {
  return new Map(
    entries.flatMap((entry) => {
      const spellings = entry.split(' ');
      return spellings.map((spelling) => [spelling, spellings[0] ?? spelling] as const);
    }),
  );
}

const streetTypes = mapStandardForms(STREET_TYPES);
const directions = mapStandardForms(DIRECTIONS);
const optionalWords = mapStandardForms(OPTIONAL_WORDS);

const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);

/** Maps each known spelling to its standard form, such as "avenida" to "ave" and "fifth" to "5". */
export const STANDARD_FORMS = new Map([
  ...streetTypes,
  ...directions,
  ...optionalWords,
  ...mapStandardForms(NAME_WORDS),
  ...ORDINALS.map((ordinal, index) => [ordinal, String(index + 1)] as const),
]);

export function isStreetType(word: string): boolean {
  return streetTypes.has(word);
}

export function isDirection(word: string): boolean {
  return directions.has(word);
}

export function isOptionalWord(word: string): boolean {
  return optionalWords.has(word);
}
