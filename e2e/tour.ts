import { createWrongAnswer } from "../dev/sampleHistory";
import type { AppDriver } from "./appDriver";

/** Visits every screen as a new learner, and calls `inspectScreen` on each. */
export async function tourApp(
  app: AppDriver,
  inspectScreen: (name: string) => Promise<void> = async () => {},
): Promise<void> {
  const visitScreen = async (name: string, visibleText: string | RegExp) => {
    await app.getText(visibleText).first().waitFor();
    await inspectScreen(name);
  };

  await app.open();
  await visitScreen("first launch", /^Download/);
  await app.openTab("Review");
  await visitScreen("empty Review", /^No mistakes/);
  await app.openTab("Practice");
  await app.downloadPack("Numbers");
  await app.downloadPack("Conversations");
  await app.tapButton(/^Difficulty/);
  await visitScreen("difficulty sheet", "Medium");
  await app.selectOption(/^Medium/);

  await app.startDrill("Numbers");
  await visitScreen("pad", "Check");
  await app.answerItem(createWrongAnswer);
  await visitScreen("wrong answer", "Nicht ganz");
  await app.tapButton(/How Germans say it$/);
  await visitScreen("guide", "Tap an example to hear it.");
  await app.tapButton("Back");
  await app.tapGuardedButton("Next");
  await app.answerItem();
  await visitScreen("correct answer", "Richtig");
  await app.tapGuardedButton("Next");
  await app.answerDrillItems(8);
  await visitScreen("summary", "Gut gemacht!");
  await app.tapGuardedButton("Home");
  await visitScreen("Practice", "1 day");

  await app.openTab("Review");
  await visitScreen("Review", "1 open mistake");
  await app.openTab("Exam");
  await visitScreen("exam setup", "Start");
  await app.advanceWith("Start");
  await visitScreen("exam", /^Replays left/);
  await app.tapButton("Close");
  await visitScreen("abandon sheet", "Abandon exam?");
  await app.tapButton("Keep going");
  for (let index = 0; index < 10; index++) await app.answerItem(index < 2 ? createWrongAnswer : undefined);
  await visitScreen("exam result", "Bestanden!");
  await app.tapButton("Back");
  await app.openTab("Stats");
  await visitScreen("Stats", "Accuracy");

  await app.openTab("Practice");
  await app.tapButton("Settings");
  await visitScreen("Settings", "Daily goal");
  await app.tapButton(/^Reset all progress/);
  await visitScreen("reset sheet", "Reset all progress?");
  await app.tapButton("Cancel");
  await app.tapButton(/^About Halbacht/);
  await visitScreen("About", "Privacy");
  await app.tapButton(/^Licenses/);
  await visitScreen("Licenses", "MIT");
}
