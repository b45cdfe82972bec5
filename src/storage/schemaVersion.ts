import type { KeyValueStore } from "./keyValueStore";

export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = "schema-version";

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Stored schema version ${storedVersion} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

/** Returns null on first launch. Throws for data of a later release, which this release could damage. */
export async function readSchemaVersion(store: KeyValueStore): Promise<string | null> {
  const version = await store.getItem(SCHEMA_VERSION_KEY);
  if (Number(version) > SCHEMA_VERSION) throw new NewerSchemaError(Number(version));
  return version;
}
