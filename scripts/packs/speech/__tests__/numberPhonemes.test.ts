import * as fc from "fast-check";

import { spellCardinal } from "../../german/cardinals";
import { spellOrdinal } from "../../german/ordinals";
import { getNumberPhonemes } from "../numberPhonemes";

describe("getNumberPhonemes", () => {
  it.each([
    ["vierundvierzig", "f'i:rUntf,IrtsIC"],
    ["vierzehn", "f'Irtse:n"],
    ["achthundert", "_!'axth,Und3t"],
    ["sechstausend", "z'Ekst,aUz@nt"],
    ["Sechsten", "z'Ekst@n"],
    ["erste", "_!'e:rst@"],
    ["zwanzigster", "tsv'antsICst3"],
  ])("transcribes %s as %s", (word, expected) => {
    expect(getNumberPhonemes(word)).toBe(expected);
  });

  it.each(["ein", "eine", "erst", "und", "Viertel", "Achtung"])("leaves %s to the engine", (word) => {
    expect(getNumberPhonemes(word)).toBeUndefined();
  });

  it("gives every number word one primary stress", () => {
    const cardinals = fc.nat(999_999).map((value) => spellCardinal(value));
    const ordinals = fc.integer({ min: 1, max: 100 }).map((value) => spellOrdinal(value, "en"));
    fc.assert(
      fc.property(fc.oneof(cardinals, ordinals), (word) => getNumberPhonemes(word)?.match(/'/g)?.length === 1),
      { seed: 1 },
    );
  });
});
