import { Text, type TextProps } from "react-native";

import { TEXT_VARIANTS, type TextVariant } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
  isSecondary?: boolean;
  isGerman?: boolean;
  isCentered?: boolean;
};

export function AppText({ variant = "body", color, isSecondary, isGerman, isCentered, style, ...textProps }: Props) {
  const colors = useColors();
  const { maxScale, style: variantStyle } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      accessibilityLanguage={isGerman ? "de-DE" : undefined}
      style={[
        variantStyle,
        { color: color ?? (isSecondary ? colors.secondaryText : colors.text) },
        isCentered && CENTERED,
        style,
      ]}
      {...textProps}
    />
  );
}

const CENTERED = { textAlign: "center" } as const;
