import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { ScreenScroll, TabScreen } from "@/components/common/Screen";
import { SegmentedField } from "@/components/common/SegmentedControl";
import { useAppNavigation, useOpenPractice } from "@/components/navigation/routes";
import { PASS_PERCENT } from "@/data/examState";
import { EXAM_OPTION_VALUES, type ExamOptions } from "@/data/settings";
import { useInstalledCategories } from "@/hooks/usePacks";
import { useServices } from "@/hooks/useServices";
import { useSettings } from "@/hooks/useSettings";
import { useColors } from "@/theme/useColors";

import { PastExams } from "./PastExams";

const OPTION_FIELDS = [
  { name: "questionCount", label: "Questions" },
  { name: "secondsPerQuestion", label: "Seconds per question" },
  { name: "maxReplays", label: "Replays" },
] as const;

export function ExamSetupScreen() {
  const navigation = useAppNavigation();
  const settings = useSettings();
  const hasPacks = useInstalledCategories().length > 0;
  return (
    <TabScreen title="Exam">
      {settings && (
        <ScreenScroll>
          {hasPacks ? <ExamForm options={settings.examOptions} /> : <NoPacks />}
          <PastExams onOpen={(sessionId) => navigation.navigate("ExamResult", { sessionId })} />
        </ScreenScroll>
      )}
    </TabScreen>
  );
}

function NoPacks() {
  const { brand } = useColors();
  const openPractice = useOpenPractice();
  return (
    <EmptyState illustration="stopwatch" message="Download a pack to take an exam.">
      <Button label="Choose a pack" tone={brand} onPress={openPractice} />
    </EmptyState>
  );
}

function ExamForm({ options }: { options: ExamOptions }) {
  const navigation = useAppNavigation();
  const { settingsService } = useServices();
  const { exam } = useColors();
  return (
    <Card>
      <AppText isSecondary>
        Exam-style practice: mixed questions from your packs at normal speed, with results at the end. {PASS_PERCENT}%
        passes.
      </AppText>
      {OPTION_FIELDS.map(({ name, label }) => (
        <SegmentedField
          key={name}
          label={label}
          values={EXAM_OPTION_VALUES[name]}
          selectedValue={options[name]}
          onSelect={(value) => void settingsService.updateSettings({ examOptions: { ...options, [name]: value } })}
        />
      ))}
      <Button label="Start" tone={exam} onPress={() => navigation.navigate("ExamRun", { options })} />
    </Card>
  );
}
