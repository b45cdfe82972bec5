import { useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { ListCard } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { ProgressRing } from "@/components/common/ProgressRing";
import { Section } from "@/components/common/Section";
import { usePastExams } from "@/hooks/useProgress";
import { useToday } from "@/hooks/useToday";
import { useColors } from "@/theme/useColors";

import { summarizeExam } from "./examSummary";

type Props = { onOpen: (sessionId: string) => void; excludedSessionId?: string };

const PAGE_SIZE = 10;

export function PastExams({ onOpen, excludedSessionId }: Props) {
  const colors = useColors();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  // One session beyond `limit` shows whether older ones exist.
  const sessions = usePastExams(limit + 1) ?? [];
  const shownSessions = sessions.slice(0, limit).filter(({ id }) => id !== excludedSessionId);
  if (shownSessions.length === 0) return null;

  return (
    <Section title="Past exams">
      <ListCard>
        {shownSessions.map((session) => {
          const { score, isPassed, day, conditions } = summarizeExam(session, today);
          const verdict = isPassed ? "Passed" : "Not passed";
          return (
            <ListRow
              key={session.id}
              title={`${day} · ${verdict}`}
              detail={conditions}
              label={`${day}, ${verdict} with ${score}%, ${conditions}`}
              onPress={() => onOpen(session.id)}
              trailing={
                <View aria-hidden>
                  <ProgressRing
                    label={`${score}%`}
                    fraction={score / 100}
                    size={48}
                    strokeWidth={4}
                    color={(isPassed ? colors.correct : colors.wrong).fill}
                    trackColor={colors.divider}
                  >
                    <AppText variant="caption" maxFontSizeMultiplier={1}>
                      {score}%
                    </AppText>
                  </ProgressRing>
                </View>
              }
            />
          );
        })}
        {sessions.length > limit && (
          <ListRow
            title="Show older exams"
            trailing={<Icon name="expand" size={14} color={colors.secondaryText} />}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </Section>
  );
}
