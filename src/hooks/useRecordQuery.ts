import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { RecordReader } from "@/storage/recordStore";

import { useServices } from "./useServices";

export const RECORDS_QUERY_KEY = "records";

/** Returns undefined until the first read. An unfocused screen does not refetch, so that it cannot slow a drill. */
export function useRecordQuery<T>(key: (string | number)[], read: (reader: RecordReader) => Promise<T>): T | undefined {
  const { records } = useServices();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, ...key],
    queryFn: () => read(records),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  }).data;
}
