import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { MixedText } from "@/components/common/MixedText";
import { PreviewIcon } from "@/components/common/PreviewIcon";
import { Touchable } from "@/components/common/Touchable";
import { formatAnswer } from "@/data/answerDisplay";
import { diagnoseError } from "@/data/errorClassification";
import { getAnswerFormat } from "@/data/packSchemas";
import type { AnsweredItem } from "@/data/progressSchemas";
import { useClipPreview } from "@/hooks/useClipPreview";
import { useColors } from "@/theme/useColors";

type Props = { answer: AnsweredItem };

export function MissedItemRow({ answer: { item, userAnswer } }: Props) {
  const tone = useColors().categories[item.category];
  const { isPlaying, togglePlayback } = useClipPreview(item.category, item.id);
  const answerText = formatAnswer(getAnswerFormat(item), item.answer);
  const typedText = userAnswer === "" ? "No answer" : `You typed ${userAnswer}`;
  const explanation = diagnoseError(item, userAnswer)?.body;

  return (
    <Touchable
      label={`Play ${answerText}. ${typedText}. ${explanation ?? ""}`}
      onPress={togglePlayback}
      style={styles.row}
    >
      <View style={styles.text}>
        <View style={styles.answers}>
          <AppText variant="heading">{answerText}</AppText>
          <AppText variant="detail" isSecondary>
            {typedText}
          </AppText>
        </View>
        {explanation !== undefined && <MixedText variant="detail" text={explanation} />}
      </View>
      <PreviewIcon isPlaying={isPlaying} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 56, paddingVertical: 10 },
  text: { flex: 1, gap: 1 },
  answers: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
});
