import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";

import { AboutScreen } from "@/components/about/AboutScreen";
import { LicensesScreen } from "@/components/about/LicensesScreen";
import { DrillScreen } from "@/components/drill/DrillScreen";
import { ExamResultScreen } from "@/components/exam/ExamResultScreen";
import { ExamRunScreen } from "@/components/exam/ExamRunScreen";
import { GuideScreen } from "@/components/guide/GuideScreen";
import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { DARK_COLORS } from "@/theme/colors";
import { useColors } from "@/theme/useColors";

import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const colors = useColors();
  const theme = useMemo(() => {
    const { background, card, text, divider, brand, wrong } = colors;
    return {
      ...DefaultTheme,
      dark: colors === DARK_COLORS,
      colors: { background, card, text, border: divider, primary: brand.text, notification: wrong.fill },
    };
  }, [colors]);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* From iOS 26 a back swipe can start anywhere, and a drag on the pad must not leave the run. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="Drill" component={DrillScreen} />
          <Stack.Screen name="ExamRun" component={ExamRunScreen} options={{ title: "Exam" }} />
        </Stack.Group>
        <Stack.Screen name="ExamResult" component={ExamResultScreen} options={{ title: "Exam result" }} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
