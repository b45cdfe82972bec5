import { parseArgs } from "node:util";

import { CATEGORIES, type Category, categorySchema } from "@/data/packSchemas";

/** Parses `[--output DIRECTORY] [CATEGORY…]`. The defaults are packs/ and all categories. */
export function parseBuildArguments(args: string[]): { outputDirectory: string; categories: Category[] } {
  const { values, positionals } = parseArgs({
    args,
    options: { output: { type: "string", default: "packs" } },
    allowPositionals: true,
  });
  const unknownCategory = positionals.find((name) => !categorySchema.safeParse(name).success);
  if (unknownCategory !== undefined) {
    throw new Error(`category must be one of ${CATEGORIES.join(", ")}, but is "${unknownCategory}"`);
  }
  const categories = CATEGORIES.filter((category) => positionals.length === 0 || positionals.includes(category));
  return { outputDirectory: values.output, categories };
}
