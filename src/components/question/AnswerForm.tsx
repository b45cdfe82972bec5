import { useCallback, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

import { Button } from "@/components/common/Button";
import { type ClipItem, getAnswerFormat } from "@/data/packSchemas";
import { applyPadKey, type PadKey } from "@/data/padInput";
import { useServices } from "@/hooks/useServices";
import type { Tone } from "@/theme/colors";

import { AnswerField } from "./AnswerField";
import { NumberPad } from "./NumberPad";

type Props = { item: ClipItem; tone: Tone; onSubmit: (userAnswer: string) => void; canShowAnswer?: boolean };

export function AnswerForm({ item, tone, onSubmit, canShowAnswer }: Props) {
  const { playHaptic } = useServices();
  const format = getAnswerFormat(item);
  // A store instead of state, so that a key press renders only the typed text.
  const [typedText] = useState(() => createStore(() => ""));
  useLayoutEffect(() => typedText.setState(""), [typedText, item]);

  const handleKey = useCallback(
    (key: PadKey) => {
      typedText.setState((text) => applyPadKey(format, text, key));
      playHaptic("tick");
    },
    [typedText, format, playHaptic],
  );

  return (
    <>
      <AnswerField
        format={format}
        typedText={typedText}
        accentColor={tone.text}
        onShowAnswer={canShowAnswer ? () => onSubmit("") : undefined}
      />
      <NumberPad format={format} onKey={handleKey} />
      <View style={styles.check}>
        <CheckButton typedText={typedText} tone={tone} onSubmit={onSubmit} />
      </View>
    </>
  );
}

function CheckButton({
  typedText,
  tone,
  onSubmit,
}: Pick<Props, "tone" | "onSubmit"> & { typedText: StoreApi<string> }) {
  const isEmpty = useStore(typedText, (text) => text === "");
  return <Button label="Check" tone={tone} disabled={isEmpty} onPress={() => onSubmit(typedText.getState())} />;
}

const styles = StyleSheet.create({
  check: { marginTop: "auto" },
});
