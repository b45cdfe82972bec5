import type { Settings } from "@/data/settings";
import { SETTINGS_RECORD } from "@/storage/records";

import { useRecordQuery } from "./useRecordQuery";

export function useSettings(): Settings | undefined {
  return useRecordQuery(["settings"], (reader) => reader.read(SETTINGS_RECORD));
}
