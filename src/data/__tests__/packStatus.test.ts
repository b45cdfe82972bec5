import { getPackStatus } from "../packStatus";

const installed = { version: 2 };
const createEntry = (version) => ({ version, sizeBytes: 500 });
const FAILED = { status: "failed", failure: "network" };

test.each([
  ["nothing installed while the index loads", { isIndexPending: true }, { status: "checking" }],
  ["nothing installed and no index", {}, { status: "offline" }],
  ["nothing installed", { entry: createEntry(2) }, { status: "absent", sizeBytes: 500 }],
  ["an installed pack while the index loads", { installed, isIndexPending: true }, { status: "ready" }],
  ["the listed version installed", { installed, entry: createEntry(2) }, { status: "ready" }],
  ["a lower version listed", { installed, entry: createEntry(1) }, { status: "ready" }],
  ["a higher version listed", { installed, entry: createEntry(3) }, { status: "outdated", sizeBytes: 500 }],
  ["a failed transfer and no index", { transfer: FAILED }, FAILED],
  ["a failed update", { installed, entry: createEntry(3), transfer: FAILED }, FAILED],
])("the status with %s", (_, input, expected) => {
  expect(getPackStatus(input)).toEqual(expected);
});
