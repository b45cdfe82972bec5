import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { COMPACT_HEIGHT } from "@/theme/metrics";

type Props = { color: string; onPress: () => void; isPlaying?: boolean };

const SHORT_WINDOW_HEIGHT = 640;

/** The diameter of the play button with its halo, which the countdown shares. */
export function usePlayerDiameter(): number {
  const { height } = useWindowDimensions();
  if (height < SHORT_WINDOW_HEIGHT) return 62;
  return height < COMPACT_HEIGHT ? 96 : 122;
}

export function PlayButton({ color, onPress, isPlaying }: Props) {
  const diameter = usePlayerDiameter();
  return (
    <Touchable
      label={isPlaying ? "Stop" : "Play"}
      onPress={onPress}
      style={[styles.halo, { width: diameter, height: diameter, padding: Math.round(diameter * 0.07) }]}
    >
      <View style={[styles.disc, !isPlaying && { paddingLeft: diameter * 0.03 }]}>
        <Icon name={isPlaying ? "stop" : "play"} size={diameter * 0.3} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: 100, backgroundColor: ON_PLAYER_COLORS.track },
  disc: {
    flex: 1,
    borderRadius: 100,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: ON_PLAYER_COLORS.text,
  },
});
