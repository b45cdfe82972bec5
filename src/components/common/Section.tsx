import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

type Props = { title: string; color?: string; children?: ReactNode };

export function Section({ title, color, children }: Props) {
  return (
    <View>
      <AppText variant="label" role="heading" isSecondary color={color} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 6, paddingBottom: 8 },
});
