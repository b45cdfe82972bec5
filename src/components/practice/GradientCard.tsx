import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { STREAK_GRADIENT } from "@/theme/colors";
import { CARD_RADIUS } from "@/theme/metrics";

type Props = { children: ReactNode };

export function GradientCard({ children }: Props) {
  return (
    <LinearGradient colors={STREAK_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: 16, gap: 6 },
});
