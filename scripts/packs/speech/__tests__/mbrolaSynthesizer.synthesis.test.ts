import { createPhones } from "../mbrolaSynthesizer";

describe("createPhones", () => {
  it.each([
    ["vierundvierzig", "f i: R U n t f I 6 ts I C"],
    ["vierzehn", "f I 6 ts e: n"],
    ["Viertel", "f I 6 t @ l"],
    ["sechsten", "z E k s t @ n"],
    ["achthundert", "? a x t h U n d 6 t"],
    ["Februar", "f e: b R u: a: 6"],
    ["Kuchen", "k u: x @ n"],
    ["Standesamt", "S t a n d @ s ? a m t"],
  ])("speaks %s as %s", async (word, expected) => {
    const phoneNames = (await createPhones(word)).match(/^[^_\s]+/gm);
    expect(phoneNames?.join(" ")).toBe(expected);
  });
});
