import { act, fireEvent, screen } from "@testing-library/react-native";

import type { DeviceState } from "@/services/dependencies";

import type { Fakes } from "./createFakes";
import { emitHardwareBack } from "./fakeSystem";
import { advanceTime } from "./serviceHarness";

type Name = string | RegExp;

/** React renders when an `act` ends, so each step of a chain of reads and renders needs its own. */
const FLUSH_ROUND_COUNT = 6;

/** Runs the reads, writes and renders that are under way. Advances the clock by FLUSH_ROUND_COUNT milliseconds. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) await act(() => advanceTime(1));
}

export async function waitMs(durationMs: number): Promise<void> {
  await act(() => advanceTime(durationMs));
  await flushUpdates();
}

export const getButton = (name: Name) => screen.getByRole("button", { name });
export const queryButton = (name: Name) => screen.queryByRole("button", { name });
export const getHeading = (name: Name) => screen.getByRole("heading", { name });
export const queryHeading = (name: Name) => screen.queryByRole("heading", { name });

export async function pressButton(name: Name): Promise<void> {
  fireEvent.press(getButton(name));
  await flushUpdates();
}

export async function selectRadio(name: Name): Promise<void> {
  fireEvent.press(screen.getByRole("radio", { name }));
  await flushUpdates();
}

/** By label alone, because a row elsewhere can show the same word. */
export async function openTab(name: "Practice" | "Review" | "Exam" | "Stats"): Promise<void> {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}(,|$)`)));
  await flushUpdates();
}

export async function pressAndroidBack(): Promise<void> {
  act(emitHardwareBack);
  await flushUpdates();
}

export async function setDeviceState({ deviceState }: Fakes, changes: Partial<DeviceState>): Promise<void> {
  act(() => deviceState.setState(changes));
  await flushUpdates();
}

/** Lets `durationMs` pass without running a timer, as a suspended app does. */
export async function suspendApp(fakes: Fakes, durationMs: number): Promise<void> {
  await setDeviceState(fakes, { isForeground: false });
  jest.setSystemTime(Date.now() + durationMs);
  await setDeviceState(fakes, { isForeground: true });
}

export async function resetProgress(): Promise<void> {
  await pressButton("Settings");
  await pressButton("Reset all progress");
  fireEvent.changeText(screen.getByLabelText("Type RESET to confirm"), "RESET");
  await pressButton("Reset progress");
  await pressButton("Back");
}
