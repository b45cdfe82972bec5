import { advanceTime, installFakeClock, launchApp, recordAnswer } from "../../../test/serviceHarness";
import { readStoredProgress } from "../../../test/storedProgress";
import { startTestDrill } from "./runFixtures";

installFakeClock();

/** Answers once at each of `localTimes`. Jest cannot change the time zone, so travel is a jump of the local time. */
async function answerAt(...localTimes) {
  const app = await launchApp();
  for (const localTime of localTimes) {
    jest.setSystemTime(new Date(localTime));
    await recordAnswer(app);
  }
  const { streak, dailyStats } = await readStoredProgress(app);
  return { streak, countsByDate: Object.fromEntries(dailyStats.map((stat) => [stat.localDate, stat.answered])) };
}

test("a drill across midnight counts for both days and stays one session", async () => {
  jest.setSystemTime(new Date("2026-12-31T23:59:50"));
  const { app, drill } = await startTestDrill({ length: 2 });
  drill.submitAnswer("1");
  drill.advance();
  await advanceTime(20_000);
  drill.submitAnswer("2");

  expect(await readStoredProgress(app)).toMatchObject({
    attempts: [{ localDate: "2026-12-31" }, { localDate: "2027-01-01" }],
    streak: { current: 2 },
    sessions: [{ status: "completed", total: 2 }],
  });
});

test.each([
  ["23-hour day", ["2027-03-27T23:30", "2027-03-28T23:30", "2027-03-29T00:15"]],
  ["25-hour day", ["2027-10-30T00:15", "2027-10-31T23:45", "2027-11-01T00:15"]],
])("the streak continues over the %s", async (_, localTimes) => {
  expect((await answerAt(...localTimes)).streak.current).toBe(3);
});

test("skipping the 23-hour day ends the streak after less than 24 hours", async () => {
  expect((await answerAt("2027-03-27T23:50", "2027-03-29T00:10")).streak.current).toBe(1);
});

test("answers more than 24 hours apart on the 25-hour day count for one date", async () => {
  expect((await answerAt("2027-10-31T00:10", "2027-10-31T23:50")).countsByDate).toEqual({ "2027-10-31": 2 });
});

test("eastward travel into the next date extends the streak", async () => {
  expect((await answerAt("2027-01-15T20:00", "2027-01-16T04:00")).streak.current).toBe(2);
});

describe("westward travel into the previous date", () => {
  const LOCAL_TIMES = ["2027-01-15T12:00", "2027-01-16T01:00", "2027-01-15T17:00"];

  test("leaves the streak unchanged", async () => {
    expect((await answerAt(...LOCAL_TIMES)).streak).toEqual({ current: 2, longest: 2, lastActiveDate: "2027-01-16" });
  });

  test("adds the answer to that date", async () => {
    expect((await answerAt(...LOCAL_TIMES)).countsByDate).toEqual({ "2027-01-15": 2, "2027-01-16": 1 });
  });

  test("does not count the later date twice", async () => {
    expect((await answerAt(...LOCAL_TIMES, "2027-01-16T09:00", "2027-01-17T09:00")).streak.current).toBe(3);
  });
});
