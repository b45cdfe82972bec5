import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { usePadMetrics } from "@/components/question/padMetrics";
import { PlayerSheet } from "@/components/question/PlayerSheet";
import type { DrillRun } from "@/services/drillRun";

import { FeedbackPanel } from "./FeedbackPanel";

type Props = { run: DrillRun; answerForm: ReactNode };

/** Shows the answer form or the feedback. The form stays mounted, so that Check and Next render little. */
export function DrillSheet({ run, answerForm }: Props) {
  const { sheetHeight } = usePadMetrics();
  const answer = useStore(run.state, ({ phase }) => (phase.type === "feedback" ? phase.answer : null));
  return (
    <PlayerSheet contentHeight={sheetHeight}>
      <View style={answer ? styles.hidden : styles.form}>{answerForm}</View>
      {answer && <FeedbackPanel run={run} answer={answer} />}
    </PlayerSheet>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  hidden: { display: "none" },
});
