import { useCallback, useEffect, useState } from "react";

import type { ExamOptions } from "@/data/settings";
import { type DrillRun, startDrill } from "@/services/drillRun";
import { type ExamRun, startExam } from "@/services/examRun";
import { type DrillRequest, planDrill, planExam } from "@/services/runPlanning";
import { SETTINGS_RECORD } from "@/storage/records";

import { useServices } from "./useServices";

/** `prepare` loads what a run needs and returns the function that starts it, which is not called after unmounting. */
function useRun<T extends { dispose(): void }>(prepare: () => Promise<() => T>): T | undefined {
  const [run, setRun] = useState<T>();

  useEffect(() => {
    let isMounted = true;
    let startedRun: T | undefined;
    void prepare().then((start) => {
      if (!isMounted) return;
      startedRun = start();
      setRun(startedRun);
    });
    return () => {
      isMounted = false;
      startedRun?.dispose();
    };
  }, [prepare]);

  return run;
}

export function useDrill(request: DrillRequest): DrillRun | undefined {
  const services = useServices();
  return useRun(
    useCallback(async () => {
      const queue = await planDrill(services, request);
      const { defaultSpeed } = await services.records.read(SETTINGS_RECORD);
      return () => startDrill(services, request.type === "review" ? "review" : "practice", queue, defaultSpeed);
    }, [services, request]),
  );
}

export function useExam(options: ExamOptions): ExamRun | undefined {
  const services = useServices();
  return useRun(
    useCallback(async () => {
      const queue = await planExam(services, options.questionCount);
      return () => startExam(services, options, queue);
    }, [services, options]),
  );
}
