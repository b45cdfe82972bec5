import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { findMatchingAnswer, listAcceptedAnswers } from "@/data/answers";
import type { ClipItem } from "@/data/packSchemas";
import { useColors } from "@/theme/useColors";

import { DigitTiles, highlightDigits, measureColumns } from "./DigitTiles";
import { Transcript } from "./Transcript";

type Props = { item: ClipItem; userAnswer: string; width: number };

export function CorrectAnswerDetails({ item, userAnswer, width }: Props) {
  const colors = useColors();
  const matchingAnswer = findMatchingAnswer(item, userAnswer) ?? item.answer;
  const alternatives = listAcceptedAnswers(item).filter((accepted) => accepted !== matchingAnswer);
  const cells = highlightDigits(matchingAnswer);
  const columns = measureColumns([cells], width, item.category === "conversation" ? 40 : 54);
  return (
    <>
      <View accessible role="group" aria-label={`Answer: ${matchingAnswer}`} style={styles.centered}>
        <DigitTiles cells={cells} columns={columns} mismatchTone={colors.correct} />
      </View>
      <Transcript item={item} isCentered />
      {alternatives.length > 0 && (
        <AppText isSecondary isCentered>
          {alternatives.join(" or ")} is right too
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center" },
});
