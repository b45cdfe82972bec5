import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING, CARD_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

type Props = { children: ReactNode };

export function Card({ children }: Props) {
  return <View style={[styles.card, styles.padded, { backgroundColor: useColors().card }]}>{children}</View>;
}

/** A card whose children are rows with a divider between them. */
export function ListCard({ children }: Props) {
  return (
    <View style={[styles.card, { backgroundColor: useColors().card }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: "hidden" },
  padded: { padding: CARD_PADDING, gap: 14 },
  divider: { height: 1 },
});
