import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { MixedText } from "@/components/common/MixedText";
import { Touchable } from "@/components/common/Touchable";
import { useAppNavigation } from "@/components/navigation/routes";
import type { AnswerFormat } from "@/data/answerFormats";
import type { ErrorDiagnosis } from "@/data/errorClassification";
import { type Category, type ClipItem, getAnswerFormat } from "@/data/packSchemas";
import { CONTROL_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

type Props = { item: ClipItem; diagnosis: ErrorDiagnosis | null };

const FORMAT_GUIDES: Record<AnswerFormat, Category> = {
  number: "numbers",
  date: "dates",
  time: "times",
  money: "money",
  digits: "phone",
};

/** Says why the answer was wrong, if that is known, and opens the guide. */
export function ExplanationCard({ item, diagnosis }: Props) {
  const navigation = useAppNavigation();
  const { hint } = useColors();

  // A misheard time in a conversation is explained in the guide to times.
  const category =
    !diagnosis || diagnosis.cause === "distractor" ? item.category : FORMAT_GUIDES[getAnswerFormat(item)];

  return (
    <Touchable
      label={`${diagnosis ? `${diagnosis.title}. ${diagnosis.body} ` : ""}How Germans say it`}
      onPress={() => navigation.navigate("Guide", { category })}
      style={[styles.card, { backgroundColor: hint.tint }]}
    >
      <View style={styles.icon}>
        <Icon name={diagnosis ? "hint" : "guide"} size={15} color={hint.text} />
      </View>
      <View style={styles.text}>
        <AppText variant="strong">{diagnosis?.title ?? "How Germans say it"}</AppText>
        {diagnosis && <MixedText variant="detail" text={diagnosis.body} />}
      </View>
      <Icon name="forward" size={12} color={hint.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 8, padding: 12, borderRadius: CONTROL_RADIUS },
  icon: { alignSelf: "flex-start", width: 18, alignItems: "center", paddingTop: 2 },
  text: { flex: 1 },
});
