import { fireEvent, screen } from "@testing-library/react-native";

import type { ClipItem } from "@/data/packSchemas";
import { DOUBLE_TAP_MS } from "@/hooks/useDoubleTapGuard";

import type { RenderedApp } from "./renderApp";
import { openTab, pressButton, selectRadio, waitMs } from "./userActions";

const KEY_LABELS: Record<string, string> = { ".": "Dot", ":": "Colon", ",": "Comma", " ": "Space" };

/** Sends touchStart and press for each character. */
export function typeKeys(text: string): void {
  for (const character of text) {
    const key = screen.getByLabelText(KEY_LABELS[character] ?? character);
    fireEvent(key, "touchStart");
    fireEvent.press(key);
  }
}

export async function submitAnswer(text: string): Promise<void> {
  typeKeys(text);
  await pressButton("Check");
}

/** For Next, Again and Home, which ignore a press directly after they appear. */
export async function pressAfterDelay(name: string): Promise<void> {
  await waitMs(DOUBLE_TAP_MS);
  await pressButton(name);
}

export function getPlayedItem(app: RenderedApp): ClipItem {
  const item = app.listPlayedItems().at(-1);
  if (!item) throw new Error("No clip has been played");
  return item;
}

/** Answers the next `questionCount` questions of a drill or a review correctly, and leaves the feedback of each. */
export async function answerCorrectly(app: RenderedApp, questionCount = 1): Promise<void> {
  for (let index = 0; index < questionCount; index++) {
    await submitAnswer(getPlayedItem(app).answer);
    await pressAfterDelay("Next");
  }
}

export async function startDrill(categoryName: string): Promise<void> {
  await pressButton(new RegExp(`^${categoryName}, `));
}

export async function startReview(): Promise<void> {
  await openTab("Review");
  await pressButton("Review all");
}

/** `optionLabels` are the radio buttons to select first, such as "Replays: 1". */
export async function startExam(...optionLabels: string[]): Promise<void> {
  await openTab("Exam");
  for (const label of optionLabels) await selectRadio(label);
  await pressButton("Start");
}
