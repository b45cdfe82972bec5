import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "@/components/common/Icon";
import { SCREEN_MARGIN } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

type Props = { children: ReactNode };

/** Less hidden content than this is only padding. */
const MIN_HIDDEN_HEIGHT = 12;

/** Scrolls above the pinned buttons of a PlayerSheet, and shows an arrow while there is more below. */
export function SheetScroll({ children }: Props) {
  const colors = useColors();
  const geometry = useRef({ contentHeight: 0, viewportHeight: Infinity, offset: 0 });
  const [hasMore, setHasMore] = useState(false);

  function updateGeometry(changes: Partial<typeof geometry.current>) {
    const { contentHeight, viewportHeight, offset } = Object.assign(geometry.current, changes);
    setHasMore(contentHeight - viewportHeight - offset > MIN_HIDDEN_HEIGHT);
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={50}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => updateGeometry({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateGeometry({ contentHeight })}
        onScroll={({ nativeEvent }) => updateGeometry({ offset: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <LinearGradient colors={[`${colors.card}00`, colors.card]} locations={[0, 0.6]} style={styles.fade}>
          <Icon name="expand" size={12} color={colors.secondaryText} />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, marginHorizontal: -SCREEN_MARGIN, marginBottom: 4 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
  fade: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 32,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
});
