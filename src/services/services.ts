import { SETTINGS_RECORD } from "@/storage/records";
import { createRecordStore } from "@/storage/recordStore";

import { createClipPlayer } from "./clipPlayer";
import type { Dependencies, HapticEffect } from "./dependencies";
import { createElapsedClock } from "./elapsedClock";
import { createMistakeService } from "./mistakeService";
import { createPackInstaller } from "./packInstaller";
import { createPackLibrary } from "./packLibrary";
import { createSessionRecorder } from "./sessionRecorder";
import { createSettingsService } from "./settingsService";
import { createToasts } from "./toasts";

export type Services = Awaited<ReturnType<typeof openServices>>;

/** Creates the services and recovers from a terminated launch. Rejects if storage cannot be opened. */
export async function openServices(dependencies: Dependencies) {
  const { keyValueStore, packSource, deviceState, screenReader, haptics, clock, random } = dependencies;
  const records = createRecordStore(keyValueStore, clock.getNow);
  const mistakeService = createMistakeService(records, clock);
  const sessionRecorder = createSessionRecorder(records, dependencies);
  const packLibrary = createPackLibrary(dependencies);
  const packInstaller = createPackInstaller(dependencies, packLibrary, mistakeService);

  // First, so that the files of a later release stay untouched too.
  await records.open();
  void sessionRecorder.abandonActiveSessions();
  await Promise.all([packLibrary.open(), packInstaller.open()]);

  return {
    packSource,
    deviceState,
    screenReader,
    clock,
    random,
    records,
    mistakeService,
    sessionRecorder,
    packLibrary,
    packInstaller,
    settingsService: createSettingsService(records, clock),
    clipPlayer: createClipPlayer(dependencies),
    toasts: createToasts(),
    getElapsedMs: createElapsedClock(clock),

    playHaptic(effect: HapticEffect): void {
      void records.read(SETTINGS_RECORD).then((settings) => {
        if (settings.haptics) haptics.play(effect);
      });
    },
  };
}
