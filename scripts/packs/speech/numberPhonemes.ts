/**
 * The morphemes of number words in eSpeak's notation. Its own rules fail inside compounds: "vier" gets [v],
 * "vierzig" a long vowel, and "achthundert" loses its [h].
 */
const CARDINAL_STEMS = {
  null: "n'Ul",
  ein: "_!'aIn",
  eins: "_!'aIns",
  zwei: "tsv'aI",
  zwo: "tsv'o:",
  drei: "dr'aI",
  vier: "f'i:r",
  fünf: "f'ynf",
  sechs: "z'Eks",
  sieben: "z'i:b@n",
  acht: "_!'axt",
  neun: "n'OYn",
  zehn: "ts'e:n",
  elf: "_!'Elf",
  zwölf: "tsv'Wlf",
  dreizehn: "dr'aItse:n",
  vierzehn: "f'Irtse:n",
  fünfzehn: "f'ynftse:n",
  sechzehn: "z'ECtse:n",
  siebzehn: "z'i:ptse:n",
  achtzehn: "_!'axtse:n",
  neunzehn: "n'OYntse:n",
  zwanzig: "tsv'antsIC",
  dreißig: "dr'aIsIC",
  vierzig: "f'IrtsIC",
  fünfzig: "f'ynftsIC",
  sechzig: "z'ECtsIC",
  siebzig: "z'i:ptsIC",
  achtzig: "_!'axtsIC",
  neunzig: "n'OYntsIC",
  hundert: "h'Und3t",
  tausend: "t'aUz@nt",
};

const IRREGULAR_ORDINAL_STEMS = {
  erst: "_!'e:rst",
  dritt: "dr'It",
  siebt: "z'i:pt",
  acht: "_!'axt",
};

const ORDINAL_ENDINGS = { e: "@", en: "@n", er: "3", es: "@s", em: "@m" };

const MORPHEMES = {
  ...CARDINAL_STEMS,
  ...IRREGULAR_ORDINAL_STEMS,
  ...ORDINAL_ENDINGS,
  und: "Unt",
  t: "t",
  st: "st",
};

export type NumberMorpheme = keyof typeof MORPHEMES;

const CARDINAL = `(${formatAlternatives(CARDINAL_STEMS)})`;
const ORDINAL_STEM = `(${CARDINAL}(?<!ein|eins|null)s?t|${formatAlternatives(IRREGULAR_ORDINAL_STEMS)})`;
const ORDINAL = `${ORDINAL_STEM}(${formatAlternatives(ORDINAL_ENDINGS)})`;
const NUMBER_WORD_PATTERN = new RegExp(`^(${CARDINAL}(und)?)*(${CARDINAL}|${ORDINAL})$`, "i");
const MORPHEME_PATTERN = new RegExp(formatAlternatives(MORPHEMES), "g");

export function isNumberWord(word: string): boolean {
  return NUMBER_WORD_PATTERN.test(word);
}

/** Returns the morphemes of a cardinal or an ordinal, or else undefined. */
export function splitNumberWord(word: string): NumberMorpheme[] | undefined {
  // The article "ein" must stay unstressed, and both engines read it correctly.
  if (!isNumberWord(word) || word.toLowerCase() === "ein") return undefined;
  return word.toLowerCase().match(MORPHEME_PATTERN) as NumberMorpheme[];
}

/** Returns the phonemes of a cardinal or an ordinal with the primary stress on its first stem, or else undefined. */
export function getNumberPhonemes(word: string): string | undefined {
  return splitNumberWord(word)
    ?.map((morpheme, index) => (index === 0 ? MORPHEMES[morpheme] : MORPHEMES[morpheme].replace("'", ",")))
    .join("");
}

/** Lists the longest key first, so that "neunzehn" does not match as "neun" and "zehn". */
function formatAlternatives(table: Record<string, string>): string {
  return Object.keys(table)
    .sort((left, right) => right.length - left.length)
    .join("|");
}
