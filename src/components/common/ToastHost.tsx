import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useStore } from "zustand";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { CENTERED_COLUMN, CONTROL_RADIUS, MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/theme/metrics";
import { FADE_IN_UP, useMotion } from "@/theme/motion";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** At the top, the toast is only as wide as its text, so that the close button stays free. */
type Props = { position: { top: number } | { bottom: number } };

/** Shows the current toast while its screen has focus. */
export function ToastHost({ position }: Props) {
  const { toasts } = useServices();
  const colors = useColors();
  const isFocused = useIsFocused();
  const toast = useStore(toasts.state, (state) => (isFocused ? state.toast : null));
  const entrance = useMotion(FADE_IN_UP);
  useAnnouncement(toast && toast.message + (toast.action ? `. ${toast.action.label} is available` : ""));
  if (!toast) return null;

  const { message, kind, action } = toast;
  const isAtTop = "top" in position;
  return (
    <View style={[styles.host, position, isAtTop && styles.topHost]}>
      <Animated.View key={message} style={[styles.toast, { backgroundColor: colors.toast }, entrance]}>
        <Icon name={kind} size={16} color={ON_PLAYER_COLORS.highlight} />
        <AppText
          variant="strong"
          color={colors.onToast}
          maxFontSizeMultiplier={isAtTop ? 1.15 : 1.5}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              toasts.dismiss();
              action.onPress();
            }}
          >
            <AppText variant="strong" color={ON_PLAYER_COLORS.highlight} maxFontSizeMultiplier={1.5}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...CENTERED_COLUMN, position: "absolute", paddingHorizontal: SCREEN_MARGIN, pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: CONTROL_RADIUS,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.25)",
  },
  topHost: { alignItems: "center", paddingHorizontal: 56 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 11 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: "flex-end", justifyContent: "center" },
});
