import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createExpoAudioPlayer } from "../expoAudioPlayer";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const IDLE_STATUS = { isLoaded: false, playing: false, currentTime: 0, duration: 0, error: null };

function loadClip() {
  const subscription = { remove: jest.fn() };
  const player = {
    duration: 2.5,
    addListener: jest.fn().mockReturnValue(subscription),
    replace: jest.fn(),
    seekTo: jest.fn().mockResolvedValue(undefined),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(player);
  const onEvent = jest.fn();
  const handle = createExpoAudioPlayer().load("file:///clip.mp3", onEvent);
  const emitStatus = (status: Partial<AudioStatus>) =>
    player.addListener.mock.calls[0][1]({ ...IDLE_STATUS, ...status });
  return { player, subscription, handle, onEvent, emitStatus };
}

const getCallOrder = (mock: unknown) => (mock as jest.Mock).mock.invocationCallOrder[0]!;

beforeEach(() => jest.resetAllMocks());

describe("loading", () => {
  test("subscribes before it sets the source", () => {
    const { player } = loadClip();
    expect(getCallOrder(player.addListener)).toBeLessThan(getCallOrder(player.replace));
  });

  test("reports the player's duration when the loaded status has none", () => {
    const { emitStatus, onEvent } = loadClip();
    emitStatus({ isLoaded: true, duration: 0 });
    expect(onEvent).toHaveBeenCalledWith({ type: "loaded", durationMs: 2500 });
  });

  test("reports loading once", () => {
    const { emitStatus, onEvent } = loadClip();
    emitStatus({ isLoaded: true });
    emitStatus({ isLoaded: true });
    expect(onEvent).toHaveBeenCalledTimes(1);
  });

  test("reports a file that cannot be decoded as an error", () => {
    const { emitStatus, onEvent } = loadClip();
    emitStatus({ error: "Source error" });
    expect(onEvent.mock.calls).toEqual([[{ type: "error" }]]);
  });
});

describe("playing", () => {
  test("enables silent-mode playback before the first play", async () => {
    const { handle, player } = loadClip();
    await handle.play(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
    expect(getCallOrder(setAudioModeAsync)).toBeLessThan(getCallOrder(player.play));
  });

  test("sets the audio mode once", async () => {
    const { handle } = loadClip();
    await handle.play(1);
    await handle.play(1);
    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  test("sets the audio mode again after it failed", async () => {
    const { handle } = loadClip();
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error("Session is busy"));
    await expect(handle.play(1)).rejects.toThrow("Session is busy");
    await handle.play(1);
    expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
  });

  test("preserves the pitch at another speed", async () => {
    const { handle, player } = loadClip();
    await handle.play(0.5);
    expect(player.setPlaybackRate).toHaveBeenCalledWith(0.5, "high");
  });

  test("seeks exactly to the start for a replay only", async () => {
    const { handle, player } = loadClip();
    await handle.play(1);
    await handle.play(1);
    expect(player.seekTo.mock.calls).toEqual([[0, 0, 0]]);
  });

  test("starts only the later of two overlapping plays", async () => {
    const { handle, player } = loadClip();
    await Promise.all([handle.play(1), handle.play(1.5)]);
    expect(player.setPlaybackRate.mock.calls).toEqual([[1.5, "high"]]);
  });

  test("does not start after a pause during the seek", async () => {
    const { handle, player } = loadClip();
    await handle.play(1);
    player.seekTo.mockImplementation(async () => handle.pause());
    await handle.play(1);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test("pauses a stopped clip that the system resumes", async () => {
    const { handle, player, emitStatus } = loadClip();
    await handle.play(1);
    handle.pause();
    emitStatus({ playing: true, currentTime: 1 });
    expect(player.pause).toHaveBeenCalledTimes(2);
  });

  test.each([
    ["playing", { playing: true }, [{ type: "playing" }]],
    ["finished", { didJustFinish: true, currentTime: 2.5 }, [{ type: "finished" }]],
    ["interrupted", { currentTime: 1 }, [{ type: "paused" }]],
    ["buffering", { currentTime: 1, isBuffering: true }, []],
    ["rewound", { currentTime: 0 }, []],
  ])("translates the %s status", async (_name, status, expectedEvents) => {
    const { handle, emitStatus, onEvent } = loadClip();
    await handle.play(1);
    emitStatus(status);
    expect(onEvent.mock.calls.flat()).toEqual(expectedEvents);
  });
});

describe("releasing", () => {
  test("unsubscribes, pauses, unregisters and frees the player in that order", () => {
    const { handle, player, subscription } = loadClip();
    handle.release();
    const callOrders = [subscription.remove, player.pause, player.remove, player.release].map(getCallOrder);
    expect(callOrders.map((order) => order - callOrders[0]!)).toEqual([0, 1, 2, 3]);
  });

  test("cancels a play that has not started", async () => {
    const { handle, player } = loadClip();
    const playCall = handle.play(1);
    handle.release();
    await playCall;
    expect(player.play).not.toHaveBeenCalled();
  });
});
