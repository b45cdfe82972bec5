import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold };

export const FONTS = {
  regular: "Figtree_400Regular",
  semiBold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
  extraBold: "Figtree_800ExtraBold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TABULAR_FIGURES: TextStyle = { fontVariant: ["tabular-nums"] };

/** `maxScale` limits the system font scale for text that is already large. */
export const TEXT_VARIANTS = {
  display: { maxScale: 1, style: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 48, ...TABULAR_FIGURES } },
  screenTitle: {
    maxScale: 1.3,
    style: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  },
  title: { maxScale: 1.5, style: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 } },
  heading: { maxScale: 1.65, style: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 } },
  body: { maxScale: 2, style: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 } },
  strong: { maxScale: 2, style: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 } },
  detail: { maxScale: 2, style: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 } },
  chip: { maxScale: 2, style: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 } },
  caption: { maxScale: 2, style: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 } },
  label: {
    maxScale: 2,
    style: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18, letterSpacing: 0.6, textTransform: "uppercase" },
  },
} satisfies Record<string, { maxScale: number; style: TextStyle }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
