import * as fc from "fast-check";

import { spellCardinal } from "../../german/cardinals";
import { spellOrdinal } from "../../german/ordinals";
import { getPicoNumberPhonemes } from "../picoNumberPhonemes";

const VOWEL_PATTERN = /a_[IU]|O_Y|[aeioEIUY9@]|6(?!_\^)|n=/g;

const compoundsAndOrdinals = fc.oneof(
  fc.integer({ min: 100, max: 999_999 }).map((value) => spellCardinal(value)),
  fc
    .tuple(fc.integer({ min: 1, max: 100 }), fc.constantFrom("e", "en", "er", "es"))
    .map(([value, ending]) => spellOrdinal(value, ending)),
);

describe("getPicoNumberPhonemes", () => {
  it.each([
    ["dreiundachtzig", '"dRa_I.Unt.%?ax.t_sIC'],
    ["fünfundsiebzig", '"fYnf.Unt.%zi:p.t_sIC'],
    ["vierundsechzig", '"fi:6_^.Unt.%zEC.t_sIC'],
    ["vierundzwanzigsten", '"fi:6_^.Unt.%t_svan.t_sIC.stn='],
    ["sechsundzwanzigtausend", '"zEks.Unt.%t_svan.t_sIC.%ta_U.z@nt'],
    ["fünfhundert", '"fYnf.%hUn.d6t'],
    ["null", '"nUl'],
    ["Vierzig", '"fIj6_^.t_sIC'],
    ["Sechsten", '"zEks.tn='],
    ["achte", '"?ax.t@'],
    ["erster", '"?e:6_^.st6'],
  ])("transcribes %s as %s", (word, expected) => {
    expect(getPicoNumberPhonemes(word)).toBe(expected);
  });

  it.each(["drei", "neunzig", "ein", "eine", "erst", "und", "Viertel", "Achtung"])(
    "leaves %s to the engine",
    (word) => {
      expect(getPicoNumberPhonemes(word)).toBeUndefined();
    },
  );

  it("puts the only primary stress on the first syllable", () => {
    fc.assert(
      fc.property(compoundsAndOrdinals, (word) => {
        expect(getPicoNumberPhonemes(word)).toMatch(/^"[^"]+$/);
      }),
      { seed: 1 },
    );
  });

  it("gives each syllable one vowel", () => {
    fc.assert(
      fc.property(compoundsAndOrdinals, (word) => {
        const syllables = (getPicoNumberPhonemes(word) ?? "").split(".");
        for (const syllable of syllables) expect(syllable.match(VOWEL_PATTERN)).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});
