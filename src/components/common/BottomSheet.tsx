import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CENTERED_COLUMN, SCREEN_MARGIN, SHEET_RADIUS } from "@/theme/metrics";
import { FADE_IN_UP, useMotion } from "@/theme/motion";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";

type Props = { title: string; message?: string; onClose: () => void; children: ReactNode };

/** Open for as long as it is mounted. */
export function BottomSheet({ title, message, onClose, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const entrance = useMotion(FADE_IN_UP);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={entrance ? "fade" : "none"}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { backgroundColor: colors.scrim }]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + SCREEN_MARGIN }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.card }, entrance]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }]}
          >
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText isSecondary style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flex: 1 },
  sheet: { ...CENTERED_COLUMN, flexShrink: 1, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 24, gap: 10 },
  message: { marginTop: -4, marginBottom: 8 },
});
