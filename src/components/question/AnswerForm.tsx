import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import type { AnswerFormat } from "@/data/answerFormats";
import { applyPadKey, type PadKey } from "@/data/padInput";
import { useServices } from "@/hooks/useServices";
import type { Tone } from "@/theme/colors";

import { AnswerField } from "./AnswerField";
import { NumberPad } from "./NumberPad";

type Props = { format: AnswerFormat; tone: Tone; onSubmit: (userAnswer: string) => void; canShowAnswer?: boolean };

/** Holds the typed text, so that a key press renders nothing above it. Give each question its own `key`. */
export function AnswerForm({ format, tone, onSubmit, canShowAnswer }: Props) {
  const { playHaptic } = useServices();
  const [text, setText] = useState("");

  const handleKey = useCallback(
    (key: PadKey) => {
      playHaptic("tick");
      setText((previous) => applyPadKey(format, previous, key));
    },
    [format, playHaptic],
  );

  return (
    <>
      <AnswerField
        format={format}
        text={text}
        accentColor={tone.text}
        onShowAnswer={canShowAnswer ? () => onSubmit("") : undefined}
      />
      <NumberPad format={format} onKey={handleKey} />
      <View style={styles.check}>
        <Button label="Check" tone={tone} disabled={text === ""} onPress={() => onSubmit(text)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  check: { marginTop: "auto" },
});
