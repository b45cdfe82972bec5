// Prints each word that the male voice speaks in the given categories with its phones, for review.
import { CATEGORIES, categorySchema } from "@/data/packSchemas";

import { listDrafts } from "./drafts/listDrafts";
import { createPhones } from "./speech/mbrolaSynthesizer";
import { listSpeechWords } from "./speech/speechText";

async function main(): Promise<void> {
  const names = process.argv.slice(2);
  const categories = names.length > 0 ? categorySchema.array().parse(names) : CATEGORIES;
  const turns = categories.flatMap(listDrafts).flatMap((draft) => draft.turns);
  const maleTurns = turns.filter((turn) => turn.voice === "male");
  const words = new Set(maleTurns.flatMap((turn) => listSpeechWords(turn.text)));
  for (const word of [...words].sort(new Intl.Collator("de").compare)) {
    const phoneNames = (await createPhones(word)).match(/^[^_\s]+/gm) ?? [];
    console.log(`${word}\t${phoneNames.join(" ")}`);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
