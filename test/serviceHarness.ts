import type { ClipItem } from "@/data/packSchemas";
import type { Mode } from "@/data/progressSchemas";
import { openServices } from "@/services/services";

import { createFakes, type Fakes } from "./createFakes";
import { createItem } from "./createItem";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";

/** The services of one run of the app, with the fakes that they use. */
export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts each test of the file on Jest's timers, at noon on 15 January 2027. */
export function installFakeClock(): void {
  beforeEach(() => void jest.useFakeTimers({ now: new Date("2027-01-15T12:00") }));
  afterEach(() => void jest.useRealTimers());
}

/** Runs all pending promises and the timers of the next `durationMs`. */
export const advanceTime = (durationMs = 0): Promise<void> => jest.advanceTimersByTimeAsync(durationMs);

export async function launchApp(fakes: Fakes = createFakes()) {
  const services = await openServices(fakes);
  await services.records.waitUntilWritten();
  return { ...services, fakes };
}

/** Launches with `packs` published and installed. */
export async function launchWithPacks(packs: ClipItem[][]): Promise<TestApp> {
  const app = await launchApp(createFakes(packs));
  for (const category of new Set(packs.flat().map((item) => item.category))) {
    const failure = await app.packInstaller.installPack(category);
    if (failure) throw new Error(`Installation of category ${category} failed: ${failure}`);
  }
  return app;
}

/** Terminates the app and launches it on what it has stored, with all storage faults cleared. */
export function relaunchApp({ fakes }: Pick<TestApp, "fakes">): Promise<TestApp> {
  // clearAllTimers also rewinds the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  fakes.fileBackend.remainingCommitCount = Infinity;
  return launchApp({ ...fakes, keyValueStore: createFakeKeyValueStore(fakes.keyValueStore.entries) });
}

export function startSession(app: TestApp, mode: Mode = "practice"): string {
  return app.sessionRecorder.startSession({
    mode,
    categories: ["numbers"],
    examSecondsPerQ: null,
    examMaxReplays: null,
  });
}

type AnswerOptions = { item?: ClipItem; correct?: boolean; mode?: Mode; sessionId?: string };

export function recordAnswer(
  app: TestApp,
  { item = createItem(), correct = true, mode = "practice", sessionId = "session" }: AnswerOptions = {},
) {
  const answer = { item, correct, userAnswer: correct ? item.answer : "" };
  return app.sessionRecorder.recordAttempt({ sessionId, mode }, answer, { replays: 0, speed: 1, responseMs: 0 });
}

/** Blocks the next call of an asynchronous method until the returned function is called. */
export function blockNextCall<K extends string>(
  target: Record<K, (...args: never[]) => Promise<unknown>>,
  methodName: K,
): () => Promise<void> {
  const method = target[methodName];
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  target[methodName] = (...args) => {
    target[methodName] = method;
    return released.then(() => method(...args));
  };
  return () => {
    release();
    return advanceTime();
  };
}
