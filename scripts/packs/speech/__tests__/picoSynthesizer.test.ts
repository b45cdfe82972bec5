import { createPicoMarkup } from "../picoSynthesizer";

describe("createPicoMarkup", () => {
  it("keeps words without a table entry", () => {
    expect(createPicoMarkup("halb acht, oder?")).toContain(">halb acht, oder?<");
  });

  it("applies a table entry inside a number compound", () => {
    expect(createPicoMarkup("zweiundvierzigtausend")).toMatch(/>zweiund <phoneme ph='[^']+'\/> tausend</);
  });

  it("applies a table entry at the start of a sentence", () => {
    expect(createPicoMarkup("Vierzehn")).toBe(createPicoMarkup("vierzehn"));
  });
});
