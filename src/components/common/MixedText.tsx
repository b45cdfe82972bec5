import { StyleSheet, Text } from "react-native";

import { FONTS } from "@/theme/typography";

import { AppText } from "./AppText";

type Props = { text: string; variant: "body" | "detail" };

/** English text in which “curly quotes” enclose German. */
export function MixedText({ text, variant }: Props) {
  return (
    <AppText variant={variant}>
      {text.split(/(“[^”]*”)/).map((segment, index) =>
        segment.startsWith("“") ? (
          <Text key={index} accessibilityLanguage="de-DE" style={styles.german}>
            {/* A word joiner keeps an ending such as “-en” on one line. */}
            {segment.replace("“-", "“-\u2060")}
          </Text>
        ) : (
          segment
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  german: { fontFamily: FONTS.semiBold },
});
