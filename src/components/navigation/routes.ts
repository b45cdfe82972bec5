import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Category } from "@/data/packSchemas";
import type { ExamOptions } from "@/data/settings";
import type { DrillRequest } from "@/services/runPlanning";

export type TabRoutes = { Practice: undefined; Review: undefined; Exam: undefined; Stats: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Drill: { request: DrillRequest };
  ExamRun: { options: ExamOptions };
  ExamResult: { sessionId: string };
  Guide: { category: Category };
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

/** Returns a function that leaves any screen for the Practice tab. */
export function useOpenPractice(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate("Tabs", { screen: "Practice" }, { pop: true });
}
