import { CATEGORIES } from "@/data/packSchemas";

import { parseBuildArguments } from "../parseBuildArguments";

describe("parseBuildArguments", () => {
  it("defaults to all categories in packs/", () => {
    expect(parseBuildArguments([])).toEqual({ outputDirectory: "packs", categories: [...CATEGORIES] });
  });

  it("reads an output directory and categories", () => {
    expect(parseBuildArguments(["--output", "artifacts/packs", "phone", "dates"])).toEqual({
      outputDirectory: "artifacts/packs",
      categories: ["dates", "phone"],
    });
  });

  it("rejects an unknown category", () => {
    expect(() => parseBuildArguments(["colors"])).toThrow('but is "colors"');
  });
});
