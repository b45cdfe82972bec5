import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/common/Icon";
import { ExamSetupScreen } from "@/components/exam/ExamSetupScreen";
import { PracticeScreen } from "@/components/practice/PracticeScreen";
import { ReviewScreen } from "@/components/review/ReviewScreen";
import { StatsScreen } from "@/components/stats/StatsScreen";
import { useOpenMistakes } from "@/hooks/useProgress";
import { FONTS } from "@/theme/typography";
import { useColors } from "@/theme/useColors";
import { formatCount } from "@/utils/formatting";

import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Practice: "headphones",
  Review: "replay",
  Exam: "stopwatch",
  Stats: "chart",
};
const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

function formatBadge(mistakeCount: number): string | undefined {
  if (mistakeCount === 0) return undefined;
  return mistakeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(mistakeCount);
}

export function TabNavigator() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const mistakeCount = useOpenMistakes()?.length ?? 0;
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} size={20} color={color} />,

        tabBarActiveTintColor: colors.brand.text,
        tabBarInactiveTintColor: colors.secondaryText,
        // The bar has a fixed height; iOS shows a tab enlarged on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.wrong.fill, color: colors.wrong.onFill }],
      })}
    >
      <Tabs.Screen name="Practice" component={PracticeScreen} />
      <Tabs.Screen
        name="Review"
        component={ReviewScreen}
        options={{
          tabBarBadge: formatBadge(mistakeCount),
          tabBarAccessibilityLabel:
            mistakeCount > 0 ? `Review, ${formatCount(mistakeCount, "open mistake")}` : undefined,
        }}
      />
      <Tabs.Screen name="Exam" component={ExamSetupScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semiBold, fontWeight: "normal", fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.bold, fontWeight: "normal", fontSize: 11, start: 20, end: "auto" },
});
