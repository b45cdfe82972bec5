import { type Settings, settingsSchema } from "@/data/settings";
import { readDailyStat, writeDailyStat } from "@/storage/dailyStatRecords";
import { PROGRESS_PREFIX, SETTINGS_RECORD } from "@/storage/records";
import type { RecordStore } from "@/storage/recordStore";
import { toLocalDate } from "@/utils/localDate";

import type { Clock } from "./dependencies";

export function createSettingsService(records: RecordStore, clock: Clock) {
  return {
    updateSettings: (changes: Partial<Settings>): Promise<void> =>
      records.transact(async (transaction) => {
        // Validated now, because one invalid field would cost all settings at the next launch.
        const settings = settingsSchema.parse({ ...(await transaction.read(SETTINGS_RECORD)), ...changes });
        transaction.write(SETTINGS_RECORD, settings);
        if (changes.dailyGoal === undefined) return;
        // A new goal applies to today, but never to past days.
        const stat = await readDailyStat(transaction, toLocalDate(clock.getNow()));
        const goalMet = stat.answered >= changes.dailyGoal;
        if (goalMet !== stat.goalMet) await writeDailyStat(transaction, { ...stat, goalMet });
      }),

    resetProgress: (): Promise<void> => records.removeRecords(PROGRESS_PREFIX),
  };
}
