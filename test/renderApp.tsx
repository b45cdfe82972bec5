import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import type { ClipItem } from "@/data/packSchemas";
import { createServicesLoader } from "@/services/servicesLoader";

import { createFakes, type Fakes } from "./createFakes";
import { launchWithPacks, type TestApp } from "./serviceHarness";
import { readStoredProgress } from "./storedProgress";
import { flushUpdates } from "./userActions";

export type RenderedApp = Awaited<ReturnType<typeof renderWithPacks>>;

export async function renderApp(fakes: Fakes = createFakes()): Promise<Fakes> {
  render(<App loadServices={createServicesLoader(fakes)} />);
  await flushUpdates();
  return fakes;
}

/** Renders the app on what an earlier launch left behind: `packs` installed, and whatever `prepare` recorded. */
export async function renderWithPacks(packs: ClipItem[][], prepare?: (earlierLaunch: TestApp) => unknown) {
  const earlierLaunch = await launchWithPacks(packs);
  await prepare?.(earlierLaunch);
  await earlierLaunch.records.waitUntilWritten();
  const fakes = await renderApp(earlierLaunch.fakes);

  /** Returns the items whose clips have started, in order. */
  const listPlayedItems = () =>
    fakes.audioPlayer.plays.flatMap(({ uri }) => packs.flat().filter(({ audioKey }) => uri.endsWith(`/${audioKey}`)));

  return { ...fakes, listPlayedItems, readProgress: () => readStoredProgress(earlierLaunch) };
}

export async function restartApp(fakes: Fakes): Promise<void> {
  screen.unmount();
  await renderApp(fakes);
}
