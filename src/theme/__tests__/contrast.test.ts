import { CATEGORIES } from "@/data/packSchemas";

import { DARK_COLORS, LIGHT_COLORS, ON_PLAYER_COLORS, STREAK_GRADIENT } from "../colors";

const MIN_TEXT_CONTRAST = 4.5;

/** Parses "#RRGGBB" or "rgba(r, g, b, a)". */
function parseColor(color: string) {
  if (color.startsWith("#")) return { channels: color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), alpha: 1 };
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return { channels: [red, green, blue], alpha };
}

/** `layers` are listed bottom first. */
function compositeLayers(layers: string[]): number[] {
  return layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) => channels.map((channel, index) => alpha * channel + (1 - alpha) * below[index]),
      [0, 0, 0],
    );
}

/** As defined by WCAG 2. */
function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(text: string, backgroundLayers: string[]): number {
  const luminances = [backgroundLayers, [...backgroundLayers, text]].map(compositeLayers).map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Each pair is a name, the text color and the background layers. */
function testPairs(pairs: string[][]) {
  test.each(pairs.map(([name, text, ...layers]) => ({ name, text, layers })))("$name", ({ text, layers }) => {
    expect(getContrast(text, layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
}

describe("the contrast formula", () => {
  test("gives 21 for black on white", () => {
    expect(getContrast("#000000", ["#FFFFFF"])).toBeCloseTo(21);
  });

  test("composites a translucent layer", () => {
    expect(getContrast("#FFFFFF", ["#FFFFFF", "rgba(0, 0, 0, 0.6)"])).toBeCloseTo(5.74);
  });
});

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("%s colors", (_, colors) => {
  const { background, card, control, text, secondaryText, brand, exam, correct, wrong, hint } = colors;
  const onPlayer = ON_PLAYER_COLORS;

  testPairs([
    ...["background", "card", "control", "strongControl", "selectedControl"].map((surface) => [
      `text on ${surface}`,
      text,
      colors[surface],
    ]),
    ...["background", "card", "control"].map((surface) => [
      `secondaryText on ${surface}`,
      secondaryText,
      colors[surface],
    ]),
    ...Object.entries({ brand, correct, wrong, hint }).flatMap(([name, tone]) => [
      [`${name}: onFill on fill`, tone.onFill, tone.fill],
      [`${name}: text on tint`, tone.text, tone.tint],
      [`${name}: text on card`, tone.text, card],
    ]),
    ["text on the hint tint", text, hint.tint],
    ["onToast on toast", colors.onToast, colors.toast],
    ["the action on toast", onPlayer.highlight, colors.toast],
    ["exam: onFill on fill", exam.onFill, exam.fill],
    ["exam: text on player", onPlayer.text, exam.player],
    ["exam: highlight on player", onPlayer.highlight, exam.player],
    ["exam: urgent on player", onPlayer.urgent, exam.player],
  ]);

  describe.each(CATEGORIES)("%s", (category) => {
    const palette = colors.categories[category];
    testPairs([
      ["text on tint", text, palette.tint],
      ["accent on tint", palette.text, palette.tint],
      ["accent on card", palette.text, card],
      ["accent on background", palette.text, background],
      ["accent on control", palette.text, control],
      ["onFill on fill", palette.onFill, palette.fill],
      ["text on player", onPlayer.text, palette.player],
      ["a speed on the shaded player", onPlayer.text, palette.player, onPlayer.shade],
      ["the selected speed", palette.player, onPlayer.text],
    ]);
  });
});

describe.each(STREAK_GRADIENT)("the streak gradient at %s", (gradientColor) => {
  const { text, shade, highlight, onHighlight } = ON_PLAYER_COLORS;
  testPairs([
    ["text", text, gradientColor],
    ["an idle weekday", text, gradientColor, shade],
    ["a practiced weekday and the welcome button", onHighlight, gradientColor, highlight],
  ]);
});
