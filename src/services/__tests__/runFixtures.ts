import { createClipQueue } from "@/data/clipQueue";
import type { ClipItem } from "@/data/packSchemas";
import type { ExamOptions } from "@/data/settings";

import { createClips, createItems } from "../../../test/createClips";
import { createFakes } from "../../../test/createFakes";
import { advanceTime, launchApp } from "../../../test/serviceHarness";
import type { DeviceState } from "../dependencies";
import { startDrill } from "../drillRun";
import { startExam } from "../examRun";

export const QUESTION_LIMIT_MS = 15_000;

type RunSetup = {
  /** Asked in this order; those after `length` are replacements. */
  items?: ClipItem[];
  length?: number;
  device?: Partial<DeviceState>;
  /** By the answer of an item. */
  loadFaults?: Record<string, "error" | "noEvent">;
};

async function prepareRun({ items = createItems(4), length = 3, device = {}, loadFaults = {} }: RunSetup) {
  const fakes = createFakes();
  const answersByUri = new Map(items.map((item) => [item.audioKey, item.answer]));
  const getAnswer = (uri: string) => answersByUri.get(uri) ?? "";
  fakes.fileStore.getUri = async (path) => path;
  fakes.audioPlayer.getLoadResult = (uri) => loadFaults[getAnswer(uri)] ?? "loaded";
  fakes.deviceState.setState(device);
  return {
    app: await launchApp(fakes),
    audioPlayer: fakes.audioPlayer,
    queue: createClipQueue(createClips(items), length),
    /** Returns the answers of the clips that have started, in order. */
    listPlayedAnswers: () => fakes.audioPlayer.plays.map(({ uri }) => getAnswer(uri)),
    setForeground(isForeground: boolean) {
      fakes.deviceState.setState({ isForeground });
      return advanceTime();
    },
  };
}

export async function startTestDrill(setup: RunSetup = {}) {
  const run = await prepareRun(setup);
  const drill = startDrill(run.app, "practice", run.queue, 1);
  await advanceTime();
  return { ...run, drill };
}

export async function startTestExam(setup: RunSetup = {}) {
  const run = await prepareRun(setup);
  const options: ExamOptions = { questionCount: 3, secondsPerQuestion: QUESTION_LIMIT_MS / 1000, maxReplays: 2 };
  const exam = startExam(run.app, options, run.queue);
  await advanceTime();
  return { ...run, exam };
}
