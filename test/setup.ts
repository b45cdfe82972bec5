import { ReadableStream } from "node:stream/web";
import { format } from "node:util";

import { cleanup } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { installFakeSystem } from "./fakeSystem";
import { installFakeClock } from "./serviceHarness";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Reanimated reads Reduce Motion once at import, so a test could not change it otherwise.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

// jest-expo leaves the app config empty.
jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: { expoConfig: jest.requireActual("../app.json").expo },
}));

// The fake pack host pairs this class with Node's Response, which never finishes reading Expo's polyfill.
Object.assign(globalThis, { ReadableStream });

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// Unmounting starts and clears timers, so it must precede the return to real timers.
afterEach(cleanup);
installFakeClock();
installFakeSystem();

const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ["warn", "error"] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => void consoleMessages.push(format(...values)));
  }
});

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
