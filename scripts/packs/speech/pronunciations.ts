/**
 * Words that an engine gets wrong, keyed by their exact spelling or else in lower case.
 * `espeak` is in the notation of `espeak-ng -x`; `pico` is in X-SAMPA. Number words are in numberPhonemes.ts.
 */
const PRONUNCIATIONS = new Map<string, { espeak?: string; pico?: string }>(
  Object.entries({
    April: { espeak: "_|apr'Il" },
    August: { espeak: "_|aUg'Ust" },
    dreiviertel: { espeak: "dr,aIf'Irt@l" },
    Februar: { espeak: "f'e:bru:,A:r" },
    // Pico draws out the second syllable, which rushes the digit before it.
    Millionen: { pico: 'mI."ljo:.n@n' },
    nachmittags: { espeak: "n'A:xmIt,A:ks" },
    // Pico swallows the vowel of "neun" here, which sounds like "einhundert".
    neunhundert: { pico: '"nO_Yn.%hUn.d6t' },
    // Pico leaves "null" unstressed between other digits.
    null: { pico: '"nUl' },
    // Pico's own vowel is so central that it sounds like "fünfzehn" and "fünfzig"; the [j] keeps it in front.
    vierzehn: { pico: '"fIj6_^.t_se:n' },
    vierzehnte: { pico: '"fIj6_^.t_se:n.t@' },
    vierzehnten: { pico: '"fIj6_^.t_se:n.t@n' },
    vierzig: { pico: '"fIj6_^.t_sIC' },
    viertel: { espeak: "f'Irt@l" },
    vor: { espeak: "f,o:r" },
  }),
);

export function findPronunciation(word: string, engine: "espeak" | "pico"): string | undefined {
  return (PRONUNCIATIONS.get(word) ?? PRONUNCIATIONS.get(word.toLowerCase()))?.[engine];
}
