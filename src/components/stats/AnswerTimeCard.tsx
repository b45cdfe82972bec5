import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { FigureRow } from "@/components/common/FigureRow";
import { Section } from "@/components/common/Section";
import { useResponseTimes } from "@/hooks/useProgress";
import { useColors } from "@/theme/useColors";

function formatSeconds(durationMs: number | null): string {
  return durationMs === null ? "—" : `${(durationMs / 1000).toFixed(1)} s`;
}

export function AnswerTimeCard() {
  const colors = useColors();
  const times = useResponseTimes();
  const figures = [
    { label: "This week", value: formatSeconds(times?.thisWeekMs ?? null) },
    { label: "Last week", value: formatSeconds(times?.lastWeekMs ?? null) },
  ];
  return (
    <Section title="Answer time">
      <Card>
        <FigureRow figures={figures} backgroundColor={colors.control} />
        <AppText variant="detail" isSecondary>
          The median time from the end of a clip to your correct answer. Lower is better.
        </AppText>
      </Card>
    </Section>
  );
}
