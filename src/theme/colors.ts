import type { Category } from "@/data/packSchemas";

/** `fill` is the background of a button with the text `onFill`; `tint` is a pale background for `text`. */
export type Tone = { fill: string; onFill: string; text: string; tint: string };

/** `player` is the full-bleed background behind ON_PLAYER_COLORS. */
export type Palette = Tone & { player: string };

export type Colors = {
  background: string;
  card: string;
  divider: string;
  text: string;
  secondaryText: string;
  /** Keys, tracks and other controls on a card. */
  control: string;
  strongControl: string;
  selectedControl: string;
  /** Bars below the daily goal. */
  mutedBar: string;
  scrim: string;
  toast: string;
  onToast: string;
  brand: Palette;
  exam: Palette;
  categories: Record<Category, Palette>;
  correct: Tone;
  wrong: Tone;
  hint: Tone;
};

export const ON_PLAYER_COLORS = {
  text: "#FFFFFF",
  track: "rgba(255, 255, 255, 0.22)",
  shade: "rgba(0, 0, 0, 0.18)",
  highlight: "#FFC24B",
  onHighlight: "#3A2600",
  urgent: "#FF9A9E",
};

export const STREAK_GRADIENT = ["#34408C", "#7A3E9D"] as const;
export const CONFETTI_COLORS = ["#FFC24B", "#F2A6CF", "#86D9CC", "#92CBF5", "#C8B0F5", "#F5BC85"];

const EXAM_PLAYER = "#232A45";
const DARK_BACKGROUND = "#10121C";

function createLightPalette(tint: string, accent: string): Palette {
  return { fill: accent, onFill: "#FFFFFF", text: accent, tint, player: accent };
}

function createDarkPalette(tint: string, accent: string): Palette {
  return { fill: accent, onFill: DARK_BACKGROUND, text: accent, tint, player: tint };
}

const lightCategories = {
  numbers: createLightPalette("#DDE1F6", "#4353A8"),
  dates: createLightPalette("#F4DAE8", "#932A66"),
  times: createLightPalette("#F8E3CB", "#A34E0B"),
  money: createLightPalette("#D0EBE6", "#0B6B60"),
  phone: createLightPalette("#D3E8F8", "#11629B"),
  conversation: createLightPalette("#E6DCF5", "#6540A8"),
};

const darkCategories = {
  numbers: createDarkPalette("#262C4F", "#AEB9F5"),
  dates: createDarkPalette("#45233A", "#F2A6CF"),
  times: createDarkPalette("#46301C", "#F5BC85"),
  money: createDarkPalette("#173C39", "#86D9CC"),
  phone: createDarkPalette("#18354D", "#92CBF5"),
  conversation: createDarkPalette("#342852", "#C8B0F5"),
};

export const LIGHT_COLORS: Colors = {
  background: "#F4F4F7",
  card: "#FFFFFF",
  divider: "#E6E7EE",
  text: "#171A2B",
  secondaryText: "#5B6075",
  control: "#EEEFF5",
  strongControl: "#DFE1EC",
  selectedControl: "#FFFFFF",
  mutedBar: "#B4BCEA",
  scrim: "rgba(16, 18, 28, 0.55)",
  toast: "#171A2B",
  onToast: "#FFFFFF",
  brand: lightCategories.numbers,
  exam: createLightPalette("#DFE1EC", EXAM_PLAYER),
  categories: lightCategories,
  correct: { fill: "#0B7D44", onFill: "#FFFFFF", text: "#0A6B3A", tint: "#DAF3E4" },
  wrong: { fill: "#B4232A", onFill: "#FFFFFF", text: "#B4232A", tint: "#FDE3E4" },
  hint: { fill: "#8A5300", onFill: "#FFFFFF", text: "#8A5300", tint: "#FFF3DB" },
};

export const DARK_COLORS: Colors = {
  background: DARK_BACKGROUND,
  card: "#1C1F2E",
  divider: "#2B2F42",
  text: "#F1F2F8",
  secondaryText: "#A5AABF",
  control: "#2B2F42",
  strongControl: "#383D56",
  selectedControl: "#4A5070",
  mutedBar: "#525B96",
  scrim: "rgba(0, 0, 0, 0.7)",
  toast: "#40466A",
  onToast: "#FFFFFF",
  brand: darkCategories.numbers,
  exam: { ...createDarkPalette("#2B2F42", "#C9CFF0"), player: EXAM_PLAYER },
  categories: darkCategories,
  correct: { fill: "#6FDC9F", onFill: DARK_BACKGROUND, text: "#7EE2AB", tint: "#153A29" },
  wrong: { fill: "#FF9A9E", onFill: DARK_BACKGROUND, text: "#FFA3A7", tint: "#4A2027" },
  hint: { fill: "#FFC24B", onFill: DARK_BACKGROUND, text: "#FFD27A", tint: "#3A3020" },
};
