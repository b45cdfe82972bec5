import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { AppText } from "@/components/common/AppText";
import { BottomSheet } from "@/components/common/BottomSheet";
import { Button } from "@/components/common/Button";
import { useServices } from "@/hooks/useServices";
import { CONTROL_RADIUS } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

type Props = { onClose: () => void };

const CONFIRMATION_WORD = "RESET";
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function ResetSheet({ onClose }: Props) {
  const colors = useColors();
  const { settingsService, toasts } = useServices();
  const [confirmation, setConfirmation] = useState("");

  async function resetProgress() {
    onClose();
    await settingsService.resetProgress();
    toasts.show({ kind: "info", message: "Your progress was reset" });
  }

  return (
    <BottomSheet
      title="Reset all progress?"
      message="This deletes your answers, mistakes, exams, statistics and streak. It can’t be undone."
      onClose={onClose}
    >
      <AppText variant="strong">{FIELD_LABEL}</AppText>
      <TextInput
        aria-label={FIELD_LABEL}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={20}
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: colors.text, borderColor: colors.secondaryText }]}
      />
      <Button
        label="Reset progress"
        tone={colors.wrong}
        disabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={() => void resetProgress()}
      />
      <Button label="Cancel" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    marginBottom: 6,
    paddingHorizontal: 16,
    borderWidth: 1.5,
    borderRadius: CONTROL_RADIUS,
    fontFamily: FONTS.bold,
    fontSize: 18,
    letterSpacing: 1,
  },
});
