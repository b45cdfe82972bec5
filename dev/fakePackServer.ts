import { strToU8, zipSync } from "fflate";

import { type ClipItem, MANIFEST_FILE_NAME, type PackIndexEntry } from "@/data/packSchemas";

export const FAKE_HOST_URL = "https://packs.test";
export const SLOW_CHUNK_DELAY_MS = 5000;

const CHUNK_COUNT = 10;

/**
 * - slow: waits SLOW_CHUNK_DELAY_MS before each tenth of an archive.
 * - drop, stall: sends half of an archive, then closes the connection or sends nothing more.
 * - noResponse: leaves every request pending until it is aborted.
 * - error500, offline: fails every request.
 */
type ServerMode = "normal" | "slow" | "drop" | "stall" | "noResponse" | "error500" | "offline";

function createTinyPack(category: "times" | "money", transcriptsByAnswer: Record<string, string>): ClipItem[] {
  return Object.entries(transcriptsByAnswer).map(([answer, transcript], index) => ({
    id: `${category}-${index}`,
    category,
    difficulty: "easy",
    answer,
    accepted: [],
    promptText: null,
    transcript,
    voice: index % 2 === 0 ? "female" : "male",
    audioKey: `${category}-${index}.mp3`,
    durationMs: 1000,
    packVersion: 1,
  }));
}

export const TINY_PACKS = {
  times: createTinyPack("times", {
    "13:05": "dreizehn Uhr fünf",
    "17:45": "siebzehn Uhr fünfundvierzig",
    "20:16": "zwanzig Uhr sechzehn",
  }),
  money: createTinyPack("money", {
    "12,50": "zwölf Euro fünfzig",
    "3,99": "drei Euro neunundneunzig",
    "40,00": "vierzig Euro",
  }),
};

/** `fileOverrides` replaces files of the archive, or omits them with null. The audio files are not playable. */
export function createArchive(items: ClipItem[], fileOverrides: Record<string, string | null> = {}): Uint8Array {
  const audioFiles = Object.fromEntries(items.map((item) => [item.audioKey, item.transcript]));
  const files = Object.entries({ [MANIFEST_FILE_NAME]: JSON.stringify(items), ...audioFiles, ...fileOverrides });
  return zipSync(Object.fromEntries(files.flatMap(([name, text]) => (text === null ? [] : [[name, strToU8(text)]]))), {
    level: 0,
  });
}

/** A pack host in memory, reached through its `fetch`. */
export function createFakePackServer(packs: ClipItem[][] = Object.values(TINY_PACKS)) {
  const entries = new Map<string, PackIndexEntry>();

  function createBody(content: Uint8Array, mode: ServerMode, signal: AbortSignal | null | undefined) {
    const chunkSize = Math.ceil(content.length / CHUNK_COUNT);
    let offset = 0;
    return new ReadableStream<Uint8Array>({
      start: (controller) => signal?.addEventListener("abort", () => controller.error(new Error("Request aborted"))),
      async pull(controller) {
        if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_CHUNK_DELAY_MS));
        const isPastHalf = offset >= content.length / 2;
        if (signal?.aborted || (isPastHalf && mode === "stall")) return;
        if (isPastHalf && mode === "drop") return controller.error(new Error("Connection reset"));
        controller.enqueue(content.slice(offset, (offset += chunkSize)));
        if (offset >= content.length) controller.close();
      },
    });
  }

  const server = {
    mode: "normal" as ServerMode,
    /** Response bodies by URL path. */
    files: new Map<string, Uint8Array>(),
    requestedUrls: [] as string[],

    /** Lists `items` in the index as the pack of their category. `entryOverrides` makes the index disagree with them. */
    publishPack(items: ClipItem[], archive = createArchive(items), entryOverrides: Partial<PackIndexEntry> = {}): void {
      const [firstItem] = items;
      if (!firstItem) throw new Error("items must not be empty");
      const { category, packVersion: version } = firstItem;
      const url = `/packs/${category}-v${version}.zip`;
      entries.set(category, {
        category,
        version,
        itemCount: items.length,
        sizeBytes: archive.length,
        url,
        ...entryOverrides,
      });
      server.files.set(url, archive);
      server.files.set("/packs/index.json", strToU8(JSON.stringify([...entries.values()])));
    },

    async fetch(url: string, { signal }: RequestInit): Promise<Response> {
      server.requestedUrls.push(url);
      if (server.mode === "offline" || signal?.aborted) throw new TypeError("Network request failed");
      if (server.mode === "noResponse") {
        return new Promise((_, reject) =>
          signal?.addEventListener("abort", () => reject(new Error("Request aborted"))),
        );
      }
      if (server.mode === "error500") return new Response("Internal Server Error", { status: 500 });
      const content = server.files.get(new URL(url).pathname);
      if (!content) return new Response("Not Found", { status: 404 });
      return new Response(createBody(content, url.endsWith(".zip") ? server.mode : "normal", signal));
    },
  };

  for (const items of packs) server.publishPack(items);
  return server;
}
