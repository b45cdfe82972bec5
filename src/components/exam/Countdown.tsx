import { AppText } from "@/components/common/AppText";
import { ProgressRing } from "@/components/common/ProgressRing";
import { usePlayerDiameter } from "@/components/question/PlayButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useSecondsLeft } from "@/hooks/useSecondsLeft";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { formatCount } from "@/utils/formatting";

type Props = { deadline: number; limitSeconds: number };

const URGENT_SECONDS = 5;

/** An exam has no speed selector, which leaves room for a legible ring on a small phone. */
const MIN_DIAMETER = 82;

const { text, track, highlight, urgent } = ON_PLAYER_COLORS;

/** Holds the ticking state, so that nothing else renders each second. */
export function Countdown({ deadline, limitSeconds }: Props) {
  const diameter = Math.max(MIN_DIAMETER, usePlayerDiameter());
  const secondsLeft = useSecondsLeft(deadline, limitSeconds);
  const isUrgent = secondsLeft <= URGENT_SECONDS;
  useAnnouncement(isUrgent ? `${URGENT_SECONDS} seconds left` : null);
  return (
    <ProgressRing
      isCountdown
      label={`${formatCount(secondsLeft, "second")} left`}
      fraction={secondsLeft / limitSeconds}
      size={diameter}
      strokeWidth={diameter * 0.075}
      color={isUrgent ? urgent : highlight}
      trackColor={track}
    >
      <AppText variant="display" color={isUrgent ? urgent : text} style={{ fontSize: diameter * 0.34 }}>
        {secondsLeft}
      </AppText>
    </ProgressRing>
  );
}
