import { z } from "zod/v3";

import type { RecordDefinition, RecordReader, Transaction } from "./recordStore";

const PAGE_SIZE = 100;
const lengthSchema = z.number().int().nonnegative();

/** An append-only list, stored in pages so that no value and no write grows with its length. */
export type RecordLog<T> = { key: string; pageSchema: RecordDefinition<T[]>["schema"] };

function getLengthRecord(log: RecordLog<unknown>): RecordDefinition<number> {
  return { key: `${log.key}/length`, schema: lengthSchema, defaultValue: 0 };
}

function getPageRecord<T>(log: RecordLog<T>, pageIndex: number): RecordDefinition<T[]> {
  return { key: `${log.key}/${pageIndex}`, schema: log.pageSchema, defaultValue: [] };
}

/** An invalid length reads as 0 and would hide the entries, so they are then counted from the pages. */
async function readLength<T>(reader: RecordReader, log: RecordLog<T>): Promise<number> {
  const storedLength = await reader.read(getLengthRecord(log));
  if (storedLength > 0) return storedLength;
  for (let pageIndex = 0; ; pageIndex++) {
    const page = await reader.read(getPageRecord(log, pageIndex));
    if (page.length < PAGE_SIZE) return pageIndex * PAGE_SIZE + page.length;
  }
}

export async function appendToLog<T>(transaction: Transaction, log: RecordLog<T>, entry: T): Promise<void> {
  const length = await readLength(transaction, log);
  const page = getPageRecord(log, Math.floor(length / PAGE_SIZE));
  transaction.write(page, [...(await transaction.read(page)), entry]);
  transaction.write(getLengthRecord(log), length + 1);
}

/** Returns the last `limit` entries, oldest first. */
export async function readLog<T>(reader: RecordReader, log: RecordLog<T>, limit = Infinity): Promise<T[]> {
  const length = await readLength(reader, log);
  const firstPageIndex = Math.floor(Math.max(0, length - limit) / PAGE_SIZE);
  const pages = await Promise.all(
    Array.from({ length: Math.ceil(length / PAGE_SIZE) - firstPageIndex }, (_, offset) =>
      reader.read(getPageRecord(log, firstPageIndex + offset)),
    ),
  );
  return pages.flat().slice(-limit);
}
