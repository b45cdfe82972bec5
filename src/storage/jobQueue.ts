import pLimit from "p-limit";

/**
 * Runs jobs one at a time, strictly in order. A job whose error `isRetryable` keeps its position and blocks the
 * later jobs until a further call of `enqueue` or `runJobs` completes it.
 */
export function createJobQueue(isRetryable: (error: unknown) => boolean) {
  const serialize = pLimit(1);
  const jobs: { run: () => Promise<void>; reject: (error: unknown) => void }[] = [];

  /** Resolves when the queue is empty or blocked. */
  const runJobs = (): Promise<void> =>
    serialize(async () => {
      for (let job = jobs[0]; job; job = jobs[0]) {
        try {
          await job.run();
        } catch (error) {
          if (isRetryable(error)) return;
          job.reject(error);
        }
        jobs.shift();
      }
    });

  function enqueue<R>(job: () => Promise<R>): Promise<R> {
    return new Promise((resolve, reject) => {
      jobs.push({ run: () => job().then(resolve), reject });
      void runJobs();
    });
  }

  return { enqueue, runJobs };
}
