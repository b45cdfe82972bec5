import { useEffect, useState } from "react";

import { useServices } from "./useServices";

const POLL_INTERVAL_MS = 200;

/** Returns the whole seconds until `deadline`, at most `limitSeconds`. */
export function useSecondsLeft(deadline: number, limitSeconds: number): number {
  const { getElapsedMs } = useServices();
  const [secondsLeft, setSecondsLeft] = useState(limitSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      setSecondsLeft(Math.max(0, Math.min(limitSeconds, Math.ceil((deadline - getElapsedMs()) / 1000))));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadline, limitSeconds, getElapsedMs]);

  return secondsLeft;
}
