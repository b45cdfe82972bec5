import { useIsFocused } from "@react-navigation/native";
import { StatusBar, type StatusBarStyle } from "expo-status-bar";

type Props = { barStyle: StatusBarStyle };

/** Unfocused screens stay mounted, so only the focused one may set the style. */
export function FocusedStatusBar({ barStyle }: Props) {
  return useIsFocused() ? <StatusBar style={barStyle} /> : null;
}
