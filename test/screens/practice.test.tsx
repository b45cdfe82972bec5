import { screen } from "@testing-library/react-native";

import { MAX_ARCHIVE_BYTES } from "@/data/packSchemas";
import { STALL_TIMEOUT_MS } from "@/services/packSource";

import { createArchive, SLOW_CHUNK_DELAY_MS } from "../../dev/fakePackServer";
import { createItems } from "../createClips";
import { createFakes } from "../createFakes";
import { createItem } from "../createItem";
import { recordAnswers } from "../recordHistory";
import { renderApp, renderWithPacks, restartApp } from "../renderApp";
import { startDrill } from "../runActions";
import { NUMBER_ITEM } from "../sampleItems";
import {
  getButton,
  getHeading,
  pressButton,
  queryButton,
  queryHeading,
  selectRadio,
  suspendApp,
  waitMs,
} from "../userActions";

const WELCOME_TITLE = "Catch every German number";

async function renderFirstLaunch(serverMode = "normal") {
  const fakes = createFakes([[NUMBER_ITEM]]);
  fakes.server.mode = serverMode;
  return renderApp(fakes);
}

describe("first launch", () => {
  test("the welcome card downloads Numbers and then disappears", async () => {
    await renderFirstLaunch();
    expect(getHeading(WELCOME_TITLE)).toBeOnTheScreen();

    await pressButton(/^Get Numbers \(/);

    expect(getButton("Numbers, 1 clip")).toBeOnTheScreen();
    expect(queryHeading(WELCOME_TITLE)).not.toBeOnTheScreen();
  });

  test("the cards render while the index is pending", async () => {
    await renderFirstLaunch("noResponse");

    expect(getButton("Numbers, Checking…")).toBeOnTheScreen();
  });

  test("an offline card reads the index again when it is pressed", async () => {
    const { server } = await renderFirstLaunch("offline");
    server.mode = "normal";
    await pressButton("Numbers, Connect to download");

    expect(getButton(/^Numbers, Download \(/)).toBeOnTheScreen();
  });
});

describe("a running download", () => {
  async function startSlowDownload() {
    await renderFirstLaunch("slow");
    await pressButton(/^Numbers, Download/);
    await waitMs(5 * SLOW_CHUNK_DELAY_MS);
  }

  test("shows its progress", async () => {
    await startSlowDownload();

    expect(screen.getByRole("progressbar", { name: "Numbers download" }).props["aria-valuenow"]).toBeCloseTo(50, -1);
  });

  test("can be cancelled, and then installs nothing", async () => {
    await startSlowDownload();
    await pressButton("Cancel Numbers download");
    await waitMs(10 * SLOW_CHUNK_DELAY_MS);

    expect(getButton(/^Numbers, Download \(/)).toBeOnTheScreen();
  });
});

describe("a failed download", () => {
  const publishEntry = (entry) => (fakes) => fakes.server.publishPack([NUMBER_ITEM], undefined, entry);

  test.each([
    ["status 500", ({ server }) => (server.mode = "error500"), /didn’t finish\. Check your connection/],
    ["a full disk", ({ fileBackend }) => (fileBackend.capacityBytes = 0), /out of space/],
    [
      "a missing audio file",
      ({ server }) => server.publishPack([NUMBER_ITEM], createArchive([NUMBER_ITEM], { [NUMBER_ITEM.audioKey]: null })),
      /arrived damaged/,
    ],
    ["an oversized archive", publishEntry({ sizeBytes: MAX_ARCHIVE_BYTES + 1 }), /too large/],
    ["a url on another origin", publishEntry({ url: "https://other.test/a.zip" }), /isn’t on Halbacht’s server/],
  ])("explains %s and offers Retry", async (_, injectFault, expectedMessage) => {
    injectFault(await renderFirstLaunch());
    await pressButton(/^Numbers, Download/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton("Retry Numbers download")).toBeOnTheScreen();
  });

  test("explains a stall", async () => {
    await renderFirstLaunch("stall");
    await pressButton(/^Numbers, Download/);
    await waitMs(STALL_TIMEOUT_MS);

    expect(screen.getByText(/^Numbers: The download stalled/)).toBeOnTheScreen();
  });

  test("keeps Retry when the index becomes unreachable too", async () => {
    const fakes = await renderFirstLaunch();
    fakes.server.mode = "offline";
    await pressButton(/^Numbers, Download/);
    await suspendApp(fakes, 1000);

    expect(getButton("Dates, Connect to download")).toBeOnTheScreen();
    expect(getButton("Retry Numbers download")).toBeOnTheScreen();
  });
});

describe("a newer pack version", () => {
  const renderOutdated = () =>
    renderWithPacks([[NUMBER_ITEM]], ({ fakes }) => fakes.server.publishPack(createItems(2, { packVersion: 2 })));

  test("is installed by Update", async () => {
    await renderOutdated();
    await pressButton("Update Numbers");

    expect(getButton("Numbers, 2 clips")).toBeOnTheScreen();
    expect(queryButton("Update Numbers")).not.toBeOnTheScreen();
  });

  test("leaves the installed version usable if its download fails", async () => {
    const app = await renderOutdated();
    app.server.mode = "drop";
    await pressButton("Update Numbers");
    await pressButton("Numbers, Update failed");

    expect(app.listPlayedItems()).toEqual([NUMBER_ITEM]);
  });
});

test("a card shows its item count and accuracy", async () => {
  await renderWithPacks([createItems(4)], async (earlierLaunch) => {
    await recordAnswers(earlierLaunch, { count: 2 });
    await recordAnswers(earlierLaunch, { userAnswer: "1" });
  });

  expect(getButton("Numbers, 4 clips · 67%")).toBeOnTheScreen();
});

test("the difficulty is remembered across launches and filters the drill", async () => {
  const hardItem = createItem({ answer: "25300", difficulty: "hard" });
  const app = await renderWithPacks([[...createItems(3), hardItem]]);
  await pressButton("Difficulty: Easy 0–100");
  await selectRadio("Hard");
  await restartApp(app);
  expect(getButton("Difficulty: Hard 10,000–9,999,999")).toBeOnTheScreen();

  await startDrill("Numbers");
  expect(screen.getByText("1 / 1")).toBeOnTheScreen();
  expect(app.listPlayedItems()).toEqual([hardItem]);
});

describe("the suggested cause", () => {
  const SUGGESTION = /^Practice Swapped digits/;
  const renderWithSwaps = (count) =>
    renderWithPacks([[NUMBER_ITEM]], (earlierLaunch) => recordAnswers(earlierLaunch, { userAnswer: "74", count }));

  test("is absent after two errors", async () => {
    await renderWithSwaps(2);

    expect(queryButton(SUGGESTION)).not.toBeOnTheScreen();
  });

  test("opens its drill after three errors", async () => {
    await renderWithSwaps(3);
    await pressButton(SUGGESTION);

    expect(getHeading("Swapped digits")).toBeOnTheScreen();
  });
});

describe("today's count", () => {
  async function renderBeforeMidnight() {
    jest.setSystemTime(new Date("2027-01-15T23:59:50"));
    const app = await renderWithPacks([[NUMBER_ITEM]], (earlierLaunch) => recordAnswers(earlierLaunch, { count: 3 }));
    expect(screen.getByLabelText("3 of 20 answers today")).toBeOnTheScreen();
    return app;
  }

  test("returns to 0 at midnight", async () => {
    await renderBeforeMidnight();
    await waitMs(10_000);

    expect(screen.getByLabelText("0 of 20 answers today")).toBeOnTheScreen();
  });

  test("returns to 0 after a night in the background", async () => {
    await suspendApp(await renderBeforeMidnight(), 8 * 3_600_000);

    expect(screen.getByLabelText("0 of 20 answers today")).toBeOnTheScreen();
  });
});
