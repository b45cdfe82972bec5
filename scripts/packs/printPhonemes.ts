// Prints each word of the given categories with the phones that the male voice speaks, for review.
import { CATEGORIES, categorySchema } from "@/data/packSchemas";

import { listDrafts } from "./drafts/listDrafts";
import { createPhones } from "./speech/mbrolaSynthesizer";
import { listSpeechWords } from "./speech/speechText";

async function main(): Promise<void> {
  const names = process.argv.slice(2);
  const categories = names.length > 0 ? categorySchema.array().parse(names) : CATEGORIES;
  const turns = categories.flatMap(listDrafts).flatMap((draft) => draft.turns);
  const words = new Set(turns.flatMap((turn) => listSpeechWords(turn.text)));
  for (const word of [...words].sort(new Intl.Collator("de").compare)) {
    const phoneNames = (await createPhones(word)).match(/^[^_\s]+/gm) ?? [];
    console.log(`${word}\t${phoneNames.join(" ")}`);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
