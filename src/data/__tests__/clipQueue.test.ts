import { createClips, createItems } from "../../../test/createClips";
import { advanceQueue, createClipQueue, getQueueStatus, skipUnplayableClip } from "../clipQueue";

const createQueue = (clipCount, length) => createClipQueue(createClips(createItems(clipCount)), length);
const listAnswers = (queue) => queue.remaining.map((clip) => clip.item.answer);
const skipClips = (queue, count) => (count === 0 ? queue : skipClips(skipUnplayableClip(queue), count - 1));

test("an unplayable clip is replaced by the best replacement", () => {
  expect(listAnswers(skipUnplayableClip(createQueue(4, 2)))).toEqual(["3", "2"]);
});

test("an unplayable clip without a replacement shortens the queue", () => {
  expect(listAnswers(skipUnplayableClip(createQueue(2, 2)))).toEqual(["2"]);
});

test.each([
  [4, "question"],
  [5, "unplayable"],
])("after %i consecutive failures the status is %s", (count, expected) => {
  expect(getQueueStatus(skipClips(createQueue(20, 10), count), 0).type).toBe(expected);
});

test("an answer restarts the count of failures", () => {
  const queue = skipClips(advanceQueue(skipClips(createQueue(20, 10), 4)), 4);

  expect(getQueueStatus(queue, 1).type).toBe("question");
});

test.each([
  [0, "unplayable"],
  [1, "finished"],
])("an empty queue after %i answers is %s", (answerCount, expected) => {
  expect(getQueueStatus(createQueue(0, 10), answerCount).type).toBe(expected);
});
