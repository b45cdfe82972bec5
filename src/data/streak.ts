import { addLocalDays, type LocalDate } from "@/utils/localDate";

import type { Streak } from "./progressSchemas";

export const EMPTY_STREAK: Streak = { current: 0, longest: 0, lastActiveDate: null };

/** Returns the streak as shown: 0 once a whole day has passed without an answer. */
export function getCurrentStreak({ current, lastActiveDate }: Streak, today: LocalDate): number {
  return lastActiveDate !== null && lastActiveDate >= addLocalDays(today, -1) ? current : 0;
}

export function extendStreak(streak: Streak, today: LocalDate): Streak {
  // After westward travel, lastActiveDate can be later than today.
  if (streak.lastActiveDate !== null && streak.lastActiveDate >= today) return streak;
  const current = getCurrentStreak(streak, today) + 1;
  return { current, longest: Math.max(streak.longest, current), lastActiveDate: today };
}
