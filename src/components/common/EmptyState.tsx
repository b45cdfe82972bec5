import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";
import { Illustration, type IllustrationName } from "./Illustration";

type Props = {
  illustration: IllustrationName;
  message: string;
  detail?: string;
  tone?: Tone;
  /** The actions. */ children?: ReactNode;
};

/** Serves empty and error states. */
export function EmptyState({ illustration, message, detail, tone, children }: Props) {
  const colors = useColors();
  const { tint, text } = tone ?? colors.brand;
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: tint }]}>
        <Illustration name={illustration} color={text} height={76} />
      </View>
      <AppText variant="title" role="heading" isCentered maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </AppText>
      {detail !== undefined && (
        <AppText isSecondary isCentered>
          {detail}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 310,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingTop: 12,
    paddingBottom: 28,
  },
  disc: { width: 140, height: 140, borderRadius: 70, alignItems: "center", justifyContent: "center", marginBottom: 12 },
  message: { maxWidth: 244 },
  actions: { alignSelf: "stretch", gap: 10, marginTop: 14 },
});
