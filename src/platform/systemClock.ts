import type { Clock } from "@/services/dependencies";

export const systemClock: Clock = { getNow: () => new Date(), getMonotonicMs: () => performance.now() };
