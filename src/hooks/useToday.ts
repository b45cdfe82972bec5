import { useCallback, useSyncExternalStore } from "react";

import { getMsUntilMidnight, type LocalDate, toLocalDate } from "@/utils/localDate";

import { useServices } from "./useServices";

/** Returns the local date, and renders again at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  const { clock, deviceState } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const checkDate = () => {
        clearTimeout(timer);
        timer = setTimeout(checkDate, getMsUntilMidnight(clock.getNow()));
        onChange();
      };
      checkDate();
      const unsubscribe = deviceState.subscribe(checkDate);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, deviceState],
  );

  return useSyncExternalStore(subscribe, () => toLocalDate(clock.getNow()));
}
