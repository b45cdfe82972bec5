import { createPicoMarkup } from "../picoSynthesizer";

describe("createPicoMarkup", () => {
  it("keeps words without a table entry", () => {
    expect(createPicoMarkup("halb so teuer, oder?")).toContain(">halb so teuer, oder?<");
  });

  it("applies a table entry at the start of a sentence", () => {
    expect(createPicoMarkup("Netto")).toContain(`><phoneme ph='"nE.to'/><`);
  });

  it("transcribes the parts of a number separately", () => {
    expect(createPicoMarkup("zweitausendfünfhundertelf")).toContain(
      `><phoneme ph='"t_sva_I.%ta_U.z@nt'/> <phoneme ph='"fYnf.%hUn.d6t'/> elf<`,
    );
  });

  it.each(["Uhr", "Euro", "Cent"])("stresses ein before %s", (unit) => {
    expect(createPicoMarkup(`ein ${unit}`)).toContain(`><phoneme ph='"?a_In'/> ${unit}<`);
  });

  it.each(["ein Zimmer", "ein Uhrmacher", "kein Cent"])("leaves the article in %s unstressed", (text) => {
    expect(createPicoMarkup(text)).toContain(`>${text}<`);
  });
});
