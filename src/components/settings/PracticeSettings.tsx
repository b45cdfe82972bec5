import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card, ListCard } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { SegmentedField } from "@/components/common/SegmentedControl";
import { VOICES } from "@/data/packSchemas";
import { DAILY_GOAL_RANGE, type Settings, SPEEDS } from "@/data/settings";
import { useServices } from "@/hooks/useServices";

import { GRID_GAP } from "@/theme/metrics";
import { TABULAR_FIGURES } from "@/theme/typography";
import { useColors } from "@/theme/useColors";
import { capitalize, formatSpeed } from "@/utils/formatting";

import { SwitchIndicator } from "./SwitchIndicator";

type Props = { settings: Settings };

export function PracticeSettings({ settings }: Props) {
  const { settingsService } = useServices();
  const updateSettings = (changes: Partial<Settings>) => void settingsService.updateSettings(changes);

  return (
    <Section title="Practice">
      <View style={styles.cards}>
        <Card>
          <SegmentedField
            label="Default speed"
            values={SPEEDS}
            formatValue={formatSpeed}
            selectedValue={settings.defaultSpeed}
            onSelect={(defaultSpeed) => updateSettings({ defaultSpeed })}
          />
          <SegmentedField
            label="Voice"
            values={[...VOICES, "any"] as const}
            formatValue={capitalize}
            selectedValue={settings.voicePref}
            onSelect={(voicePref) => updateSettings({ voicePref })}
          />
        </Card>
        <ListCard>
          <ListRow
            title="Daily goal"
            detail="Answers a day"
            trailing={
              <GoalStepper dailyGoal={settings.dailyGoal} onChange={(dailyGoal) => updateSettings({ dailyGoal })} />
            }
          />
          <ListRow
            role="switch"
            label="Haptics"
            aria-checked={settings.haptics}
            title="Haptics"
            detail="Feel keys and results"
            trailing={<SwitchIndicator isOn={settings.haptics} />}
            onPress={() => updateSettings({ haptics: !settings.haptics })}
          />
        </ListCard>
      </View>
    </Section>
  );
}

function GoalStepper({ dailyGoal, onChange }: { dailyGoal: number; onChange: (dailyGoal: number) => void }) {
  const { brand } = useColors();
  const { min, max, step } = DAILY_GOAL_RANGE;
  const buttonProps = { size: 14, color: brand.text, backgroundColor: brand.tint };
  return (
    <View style={styles.stepper}>
      <IconButton
        {...buttonProps}
        icon="minus"
        label={`Lower daily goal from ${dailyGoal}`}
        disabled={dailyGoal <= min}
        onPress={() => onChange(Math.max(min, dailyGoal - step))}
      />
      <AppText variant="heading" isCentered maxFontSizeMultiplier={1.2} style={styles.goal}>
        {dailyGoal}
      </AppText>
      <IconButton
        {...buttonProps}
        icon="plus"
        label={`Raise daily goal from ${dailyGoal}`}
        disabled={dailyGoal >= max}
        onPress={() => onChange(Math.min(max, dailyGoal + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: GRID_GAP },
  stepper: { flexDirection: "row", alignItems: "center" },
  goal: { ...TABULAR_FIGURES, minWidth: 46 },
});
