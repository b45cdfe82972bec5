import { type NumberMorpheme, splitNumberWord } from "./numberPhonemes";

export const STRESSED_EIN = '"?a_In';

/**
 * The morphemes of number words in X-SAMPA. Pico's own rules fail inside compounds: "und" gets a long vowel or loses
 * its [n], "vier" gets a short vowel, and the stress moves to the second syllable.
 */
const MORPHEMES: Record<NumberMorpheme, string> = {
  null: '"nUl',
  ein: STRESSED_EIN,
  eins: '"?a_Ins',
  zwei: '"t_sva_I',
  zwo: '"t_svo:',
  drei: '"dRa_I',
  vier: '"fi:6_^',
  fünf: '"fYnf',
  sechs: '"zEks',
  sieben: '"zi:.bn=',
  acht: '"?axt',
  neun: '"nO_Yn',
  zehn: '"t_se:n',
  elf: '"?Elf',
  zwölf: '"t_sv9lf',
  dreizehn: '"dRa_I.t_se:n',
  // Pico's [I] is so central that it sounds like "fünfzehn"; the [j] keeps it in front.
  vierzehn: '"fIj6_^.t_se:n',
  fünfzehn: '"fYn.ft_se:n',
  sechzehn: '"zEC.t_se:n',
  siebzehn: '"zi:p.t_se:n',
  achtzehn: '"?ax.t_se:n',
  neunzehn: '"nO_Yn.t_se:n',
  zwanzig: '"t_svan.t_sIC',
  dreißig: '"dRa_I.sIC',
  // Without the [j] it sounds like "fünfzig".
  vierzig: '"fIj6_^.t_sIC',
  fünfzig: '"fYn.ft_sIC',
  sechzig: '"zEC.t_sIC',
  siebzig: '"zi:p.t_sIC',
  achtzig: '"?ax.t_sIC',
  neunzig: '"nO_Yn.t_sIC',
  hundert: '"hUn.d6t',
  tausend: '"ta_U.z@nt',
  und: "Unt",

  erst: '"?e:6_^st',
  dritt: '"dRIt',
  siebt: '"zi:pt',
  t: "t",
  st: "st",
  e: "@",
  en: "n=",
  er: "6",
  es: "@s",
  em: "@m",
};

/** An ordinal's [t] or [st] and its case ending, which form one syllable: "drit.te", "zwan.zig.sten". */
const ORDINAL_SUFFIX_PATTERN = /\.?(s?t)\.(@[sm]?|n=|6)$/;

/**
 * Pico reads the other simple cardinals correctly, and more distinctly from text than from phonemes. It leaves "null"
 * unstressed between other digits.
 */
const CORRECTED_SIMPLE_CARDINALS = new Set(["null", "vierzehn", "vierzig"]);

/** Returns the phonemes of a number word with the primary stress on its first stem, or undefined if Pico needs none. */
export function getPicoNumberPhonemes(word: string): string | undefined {
  const morphemes = splitNumberWord(word);
  if (!morphemes) return undefined;
  if (morphemes.length === 1 && !CORRECTED_SIMPLE_CARDINALS.has(word.toLowerCase())) return undefined;
  return morphemes
    .map((morpheme, index) => (index === 0 ? MORPHEMES[morpheme] : MORPHEMES[morpheme].replace('"', "%")))
    .join(".")
    .replace(ORDINAL_SUFFIX_PATTERN, ".$1$2");
}
