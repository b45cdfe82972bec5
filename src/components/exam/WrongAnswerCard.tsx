import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import { ChipButton } from "@/components/common/Chip";
import { WrongAnswerDetails } from "@/components/feedback/WrongAnswerDetails";
import type { AnsweredItem } from "@/data/progressSchemas";
import { useClipPreview } from "@/hooks/useClipPreview";
import { useLayout } from "@/hooks/useLayout";
import { useInstalledCategories } from "@/hooks/usePacks";
import { CARD_PADDING, MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

type Props = { answer: AnsweredItem };

export function WrongAnswerCard({ answer: { item, userAnswer } }: Props) {
  const tone = useColors().categories[item.category];
  const { contentWidth } = useLayout();
  const isPackInstalled = useInstalledCategories().includes(item.category);
  const { isPlaying, togglePlayback } = useClipPreview(item.category, item.id);
  const action = isPlaying ? "Stop" : "Play";

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="label" color={tone.text}>
          {CATEGORY_NAMES[item.category].english}
        </AppText>
        {isPackInstalled && (
          <ChipButton
            text={action}
            label={`${action} ${item.answer}`}
            icon={isPlaying ? "stop" : "speaker"}
            tone={tone}
            onPress={togglePlayback}
          />
        )}
      </View>
      {item.promptText !== null && (
        <AppText variant="strong" isGerman>
          {item.promptText}
        </AppText>
      )}
      <WrongAnswerDetails item={item} userAnswer={userAnswer} width={contentWidth - 2 * CARD_PADDING} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
  },
});
