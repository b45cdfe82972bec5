import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type Props = { message: string; detail: string; onRetry?: () => void };

/** Works without services and navigation. */
export function FatalErrorScreen({ message, detail, onRetry }: Props) {
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState illustration="problem" tone={colors.hint} message={message} detail={detail}>
          {onRetry && <Button label="Try again" tone={colors.brand} onPress={onRetry} />}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SCREEN_MARGIN },
});
