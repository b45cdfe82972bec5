import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CENTERED_COLUMN, GRID_GAP, MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { IconButton } from "./IconButton";
import { StorageNotice } from "./StorageNotice";
import { ToastHost } from "./ToastHost";

type Props = { title: string; children?: ReactNode };

/** The content style of a list that scrolls by itself inside a TabScreen. */
export const SCREEN_CONTENT_STYLE = {
  ...CENTERED_COLUMN,
  flexGrow: 1,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: SCREEN_MARGIN,
};

/** A screen above the tab bar. Its content scrolls inside a ScreenScroll or a list of its own. */
export function TabScreen({ title, action, children }: Props & { action?: ReactNode }) {
  return (
    <ScreenFrame bottomInset={0}>
      <View style={[styles.header, styles.tabHeader]}>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        {action}
      </View>
      <StorageNotice />
      {children}
    </ScreenFrame>
  );
}

/** A scrolling screen with a back button. */
export function StackScreen({ title, children }: Props) {
  const navigation = useNavigation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame bottomInset={bottom}>
      <View style={styles.header}>
        <IconButton icon="back" label="Back" color={colors.text} onPress={() => navigation.goBack()} />
        <AppText variant="heading" role="heading" isCentered maxFontSizeMultiplier={1.3} style={styles.stackTitle}>
          {title}
        </AppText>
      </View>
      <StorageNotice />
      <ScreenScroll bottomInset={bottom}>{children}</ScreenScroll>
    </ScreenFrame>
  );
}

export function ScreenScroll({ bottomInset = 0, children }: { bottomInset?: number; children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      // Otherwise the first tap in a sheet with a text field only closes the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, { gap: GRID_GAP, paddingBottom: SCREEN_MARGIN + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

function ScreenFrame({ bottomInset, children }: { bottomInset: number; children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { backgroundColor: useColors().background, paddingTop: top }]}>
      <FocusedStatusBar barStyle="auto" />
      {children}
      <ToastHost position={{ bottom: bottomInset + 12 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { ...CENTERED_COLUMN, flexDirection: "row", alignItems: "center", minHeight: 56, paddingHorizontal: 8 },
  tabHeader: { justifyContent: "space-between", paddingLeft: SCREEN_MARGIN },
  stackTitle: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});
