import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { PROMPT_DELAY_MS } from "@/services/questionAudio";

import { createItems } from "../createClips";
import { createItem } from "../createItem";
import { FAKE_DURATION_MS } from "../fakeAudioPlayer";
import { renderWithPacks } from "../renderApp";
import { getPlayedItem, pressAfterDelay, startDrill, submitAnswer, typeKeys } from "../runActions";
import { CONVERSATION_ITEM, NUMBER_ITEM, TIME_ITEM } from "../sampleItems";
import { getButton, getHeading, pressAndroidBack, pressButton, setDeviceState, waitMs } from "../userActions";

async function startNumbersDrill(items = [NUMBER_ITEM], prepare) {
  const app = await renderWithPacks([items], prepare);
  await startDrill("Numbers");
  return app;
}

/** Both presses arrive before React renders. */
function pressTwice(name) {
  const button = getButton(name);
  act(() => [1, 2].forEach(() => fireEvent.press(button)));
}

describe("playback", () => {
  test("a drill starts with the clip of the first of ten items", async () => {
    const app = await startNumbersDrill(createItems(12));

    expect(screen.getByText("1 / 10")).toBeOnTheScreen();
    expect(app.audioPlayer.playingListeners.size).toBe(1);
  });

  test("Replay still works in the feedback", async () => {
    const app = await startNumbersDrill();
    await submitAnswer("47");
    await pressButton("Replay");

    expect(app.listPlayedItems()).toEqual([NUMBER_ITEM, NUMBER_ITEM]);
  });

  test.each([
    ["Stop", () => pressButton("Stop")],
    ["Close", () => pressButton("Close")],
    ["Android Back", pressAndroidBack],
  ])("%s stops the clip", async (_, performAction) => {
    const { audioPlayer } = await startNumbersDrill();
    expect(audioPlayer.playingListeners.size).toBe(1);

    await performAction();
    expect(audioPlayer.playingListeners.size).toBe(0);
  });

  test("a prompt is shown before its clip starts", async () => {
    const app = await renderWithPacks([[CONVERSATION_ITEM]]);
    await startDrill("Conversations");
    expect(screen.getByText("Wie viel kostet die Miete?")).toHaveProp("accessibilityLanguage", "de-DE");
    expect(app.listPlayedItems()).toEqual([]);

    await waitMs(PROMPT_DELAY_MS);
    expect(app.listPlayedItems()).toEqual([CONVERSATION_ITEM]);
  });

  test("the volume hint shows for as long as the volume is 0", async () => {
    const app = await startNumbersDrill();
    await setDeviceState(app, { isMuted: true });
    expect(screen.getByText("Turn up the volume")).toBeOnTheScreen();

    await setDeviceState(app, { isMuted: false });
    expect(screen.queryByText("Turn up the volume")).not.toBeOnTheScreen();
  });
});

describe("unplayable clips", () => {
  test("one is reported, replaced and not scored", async () => {
    const app = await startNumbersDrill(createItems(12), ({ fakes: { audioPlayer } }) => {
      let failingUri;
      audioPlayer.getLoadResult = (uri) => ((failingUri ??= uri) === uri ? "error" : "loaded");
    });

    expect(screen.getByText("Clip unavailable")).toBeOnTheScreen();
    expect(screen.getByText("1 / 10")).toBeOnTheScreen();
    expect((await app.readProgress()).attempts).toEqual([]);
  });

  test("a pack of them can be downloaded again", async () => {
    const { server } = await startNumbersDrill(createItems(2), ({ fakes: { audioPlayer } }) => {
      audioPlayer.getLoadResult = () => "error";
    });
    expect(getHeading("These clips won’t play")).toBeOnTheScreen();

    server.requestedUrls.length = 0;
    await pressButton("Download again");
    expect(server.requestedUrls).toContainEqual(expect.stringMatching(/numbers-v1\.zip$/));
    expect(getButton("Numbers, 2 clips")).toBeOnTheScreen();
  });
});

describe("double taps", () => {
  test("on Check record one attempt", async () => {
    const app = await startNumbersDrill(createItems(3));
    typeKeys("1");
    pressTwice("Check");
    await waitMs(0);

    expect((await app.readProgress()).attempts).toHaveLength(1);
  });

  test("on Check do not reach the Next that replaces it", async () => {
    const app = await startNumbersDrill(createItems(3));
    await submitAnswer(getPlayedItem(app).answer);
    await pressButton("Next");

    expect(getHeading("Richtig")).toBeOnTheScreen();
  });

  test("on Next advance one question", async () => {
    await startNumbersDrill(createItems(3));
    await submitAnswer("1");
    await waitMs(FAKE_DURATION_MS);
    pressTwice("Next");
    await waitMs(0);

    expect(screen.getByText("2 / 3")).toBeOnTheScreen();
  });

  test("on the last Next do not leave the summary", async () => {
    await startNumbersDrill();
    await submitAnswer("47");
    await pressAfterDelay("Next");
    await pressButton("Home");

    expect(screen.getByLabelText("Score: 100%")).toBeOnTheScreen();
  });
});

describe("feedback", () => {
  test("stays until Next is pressed", async () => {
    await startNumbersDrill(createItems(2));
    await submitAnswer("9");
    await waitMs(60_000);

    expect(getHeading("Nicht ganz")).toBeOnTheScreen();
  });

  test("marks only the wrong digit", async () => {
    await startNumbersDrill();
    await submitAnswer("48");

    expect(screen.getByTestId("wrong-character")).toHaveTextContent("8");
  });

  test("names the other accepted answer", async () => {
    await renderWithPacks([[TIME_ITEM]]);
    await startDrill("Times");
    await submitAnswer("19:30");

    expect(screen.getByText("7:30 is right too")).toBeOnTheScreen();
  });

  test("Show answer reveals the answer and records a wrong, empty attempt", async () => {
    const app = await startNumbersDrill();
    await pressButton("Show answer");

    expect(screen.getByLabelText("Correct: 47")).toBeOnTheScreen();
    expect((await app.readProgress()).attempts).toMatchObject([{ userAnswer: "", correct: false }]);
  });

  test("explains the cause with the words of the item", async () => {
    await startNumbersDrill();
    await submitAnswer("74");

    expect(getButton(/How Germans say it$/)).toHaveTextContent(/sieben.*vierzig/);
  });

  test("shows the value under each part of a number word", async () => {
    await startNumbersDrill([createItem({ answer: "347", transcript: "dreihundertsiebenundvierzig" })]);
    await submitAnswer("374");

    const texts = within(screen.getByLabelText("dreihundertsiebenundvierzig")).getAllByText(/./);
    expect(texts.map((text) => text.children.join("")).join(" ")).toBe("dreihundert 300 sieben 7 und vierzig 40");
  });

  test("opens the guide from the explanation, and is still there on return", async () => {
    await renderWithPacks([[TIME_ITEM]]);
    await startDrill("Times");
    await submitAnswer("8:30");
    await pressButton(/How Germans say it$/);
    expect(screen.getByRole("img", { name: /^Three clocks/ })).toBeOnTheScreen();

    await pressButton("Back");
    expect(screen.getByLabelText("You typed: 8:30")).toBeOnTheScreen();
  });
});

test("leaving keeps the attempts and abandons the session", async () => {
  const app = await startNumbersDrill(createItems(3));
  await submitAnswer("9");
  await pressButton("Close");

  expect(await app.readProgress()).toMatchObject({
    attempts: [{ userAnswer: "9" }],
    sessions: [{ status: "abandoned" }],
  });
});
