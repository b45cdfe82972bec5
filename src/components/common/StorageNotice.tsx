import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";
import type { StorageState } from "@/storage/recordStore";
import { CENTERED_COLUMN, CONTROL_RADIUS, SCREEN_MARGIN } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";
import { ChipButton } from "./Chip";
import { Icon } from "./Icon";

const MESSAGES = {
  failedWrite: "Your latest progress isn’t saved yet. Your phone may be out of space.",
  failedRead: "Some of your progress couldn’t be read. It’s still stored, unchanged.",
  invalidValue: "Part of your saved data was damaged and has been set aside. The rest is fine.",
};

function findProblem({ hasFailedWrite, hasFailedRead, hasInvalidValue }: StorageState): keyof typeof MESSAGES | null {
  if (hasFailedWrite) return "failedWrite";
  if (hasFailedRead) return "failedRead";
  return hasInvalidValue ? "invalidValue" : null;
}

export function StorageNotice() {
  const { records } = useServices();
  const { hint } = useColors();
  const problem = useStore(records.state, findProblem);
  useAnnouncement(problem && MESSAGES[problem]);
  if (!problem) return null;

  const action =
    problem === "invalidValue"
      ? { text: "OK", onPress: records.dismissInvalidValue }
      : { text: "Retry", onPress: () => void records.retryFailures() };
  return (
    <View style={styles.margin}>
      <View style={[styles.notice, { backgroundColor: hint.tint }]}>
        <Icon name="problem" size={16} color={hint.text} />
        <AppText variant="detail" maxFontSizeMultiplier={1.1} style={styles.message}>
          {MESSAGES[problem]}
        </AppText>
        <ChipButton {...action} label={action.text} tone={{ text: hint.onFill, tint: hint.fill }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
  message: { flex: 1 },
});
