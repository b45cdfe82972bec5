import type { Mistake } from "@/data/progressSchemas";

import { getMistakeShardRecord } from "./records";
import type { RecordReader, Transaction } from "./recordStore";

// Shards keep each write small, and cleared mistakes are stored apart so that no screen loads them.
// SHARD_COUNT and getShardIndex are part of the storage format.
const SHARD_COUNT = 16;
const STATUSES = ["open", "cleared"] as const;

function getShardIndex(itemId: string): number {
  return [...itemId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % SHARD_COUNT;
}

export async function readOpenMistakes(reader: RecordReader): Promise<Mistake[]> {
  const shards = Array.from({ length: SHARD_COUNT }, (_, index) => reader.read(getMistakeShardRecord("open", index)));
  return (await Promise.all(shards)).flat();
}

export async function readMistake(reader: RecordReader, itemId: string): Promise<Mistake | undefined> {
  const shards = STATUSES.map((status) => reader.read(getMistakeShardRecord(status, getShardIndex(itemId))));
  return (await Promise.all(shards)).flat().find((mistake) => mistake.itemId === itemId);
}

export async function writeMistake(transaction: Transaction, mistake: Mistake): Promise<void> {
  for (const status of STATUSES) {
    const record = getMistakeShardRecord(status, getShardIndex(mistake.itemId));
    const shard = await transaction.read(record);
    const others = shard.filter(({ itemId }) => itemId !== mistake.itemId);
    if (status === mistake.status) transaction.write(record, [...others, mistake]);
    else if (others.length < shard.length) transaction.write(record, others);
  }
}
