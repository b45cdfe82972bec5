import type { DailyStat } from "@/data/progressSchemas";
import { createDailyStat } from "@/data/statistics";
import type { LocalDate } from "@/utils/localDate";

import { getDailyStatsRecord } from "./records";
import type { RecordReader, Transaction } from "./recordStore";

/** Returns a stat without answers for an idle day. */
export async function readDailyStat(reader: RecordReader, localDate: LocalDate): Promise<DailyStat> {
  const monthStats = await reader.read(getDailyStatsRecord(localDate));
  return monthStats.find((stat) => stat.localDate === localDate) ?? createDailyStat(localDate);
}

export async function writeDailyStat(transaction: Transaction, stat: DailyStat): Promise<void> {
  const record = getDailyStatsRecord(stat.localDate);
  const others = (await transaction.read(record)).filter(({ localDate }) => localDate !== stat.localDate);
  transaction.write(record, [...others, stat]);
}
