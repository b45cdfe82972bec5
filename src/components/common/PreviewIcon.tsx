import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";

import { Icon } from "./Icon";

type Props = { isPlaying: boolean; tone: Tone };

/** Marks a row that plays a clip when it is tapped. */
export function PreviewIcon({ isPlaying, tone }: Props) {
  return (
    <View style={[styles.disc, { backgroundColor: isPlaying ? tone.fill : tone.tint }]}>
      <Icon name={isPlaying ? "stop" : "speaker"} size={13} color={isPlaying ? tone.onFill : tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 34, height: 34, borderRadius: 17, alignItems: "center", justifyContent: "center" },
});
