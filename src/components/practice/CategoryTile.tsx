import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import { Chip, ChipButton } from "@/components/common/Chip";
import { describePack } from "@/components/common/describePack";
import { IconButton } from "@/components/common/IconButton";
import { Illustration } from "@/components/common/Illustration";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Touchable } from "@/components/common/Touchable";
import { usePackDownload } from "@/components/common/usePackDownload";
import { useAppNavigation } from "@/components/navigation/routes";
import type { Category, Difficulty } from "@/data/packSchemas";
import { isTransferRunning } from "@/data/packStatus";
import { useIndexRefresh, usePack } from "@/hooks/usePacks";
import { useServices } from "@/hooks/useServices";
import { CARD_RADIUS, MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { formatCount, formatSize } from "@/utils/formatting";

import { DifficultyChip } from "./DifficultyChip";

type Props = { category: Category; width: number; accuracy: number | null; difficulty?: Difficulty };

/** Below this width, the longest title needs a smaller font. */
const NARROW_TILE_WIDTH = 160;
const MAX_ILLUSTRATION_HEIGHT = 100;

export function CategoryTile({ category, width, accuracy, difficulty }: Props) {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { packInstaller } = useServices();
  const { installed, pack } = usePack(category);
  const downloadPack = usePackDownload();
  const refreshIndex = useIndexRefresh();

  const palette = colors.categories[category];
  const { english, german } = CATEGORY_NAMES[category];
  const chipTone = { text: palette.text, tint: colors.card };
  const isNarrow = width < NARROW_TILE_WIDTH;
  const isDownloading = pack.status === "downloading";
  const installedText =
    installed && formatCount(installed.itemCount, "clip") + (accuracy === null ? "" : ` · ${accuracy}%`);
  const detail = describePack(pack, installed !== undefined) ?? installedText;
  const downloadText = pack.status === "absent" ? `Download (${formatSize(pack.sizeBytes)})` : undefined;

  function handlePress() {
    if (installed) navigation.navigate("Drill", { request: { type: "category", category } });
    else if (pack.status === "absent" || pack.status === "failed") downloadPack(category);
    else if (pack.status === "offline") refreshIndex();
  }

  return (
    <View
      style={[
        styles.tile,
        { width, paddingTop: width * 0.095, paddingBottom: width * 0.06, backgroundColor: palette.tint },
      ]}
    >
      {/* A sibling of the chips, because a screen reader cannot reach a control inside another. */}
      <Touchable
        label={`${english}, ${detail ?? downloadText}`}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
        pressedStyle={[styles.pressed, { backgroundColor: palette.fill }]}
      />
      <View aria-hidden style={styles.content}>
        <Illustration name={category} color={palette.text} height={Math.min(MAX_ILLUSTRATION_HEIGHT, width * 0.36)} />
        <AppText variant="label" color={palette.text} style={styles.germanName}>
          {german}
        </AppText>
        <AppText variant="title" isCentered style={isNarrow && styles.narrowTitle}>
          {english}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" isCentered style={isNarrow && styles.narrowDetail}>
            {detail}
          </AppText>
        )}
        {downloadText !== undefined && (
          <View style={styles.download}>
            <Chip text={downloadText} tone={chipTone} isDense={isNarrow} />
          </View>
        )}
      </View>

      <View style={styles.controls}>
        {isTransferRunning(pack) && (
          <View style={[styles.transfer, !isDownloading && styles.installation]}>
            <View style={styles.transferBar}>
              <ProgressBar
                label={`${english} download`}
                fraction={isDownloading ? pack.downloadedBytes / (pack.sizeBytes || 1) : 1}
                color={palette.fill}
                trackColor={colors.card}
              />
            </View>
            {isDownloading && (
              <IconButton
                icon="wrong"
                size={18}
                label={`Cancel ${english} download`}
                color={palette.text}
                onPress={() => packInstaller.cancelTransfer(category)}
              />
            )}
          </View>
        )}
        {pack.status === "failed" && (
          <ChipButton
            text="Retry"
            label={`Retry ${english} download`}
            icon="retry"
            tone={chipTone}
            onPress={() => downloadPack(category)}
          />
        )}
        {pack.status === "outdated" && (
          <ChipButton
            text={`Update (${formatSize(pack.sizeBytes)})`}
            label={`Update ${english}`}
            isDense={isNarrow}
            tone={chipTone}
            onPress={() => downloadPack(category)}
          />
        )}
        {installed && difficulty && <DifficultyChip difficulty={difficulty} tone={chipTone} isNarrow={isNarrow} />}
      </View>

      <View style={styles.guide}>
        <IconButton
          icon="guide"
          size={14}
          label={`${english}: how Germans say it`}
          color={palette.text}
          onPress={() => navigation.navigate("Guide", { category })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 176,

    paddingHorizontal: 3,
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
  },
  pressed: { opacity: 0.14 },
  content: { alignItems: "center", pointerEvents: "none" },
  germanName: { marginTop: 10, fontSize: 12, lineHeight: 16 },
  narrowTitle: { fontSize: 17, lineHeight: 24 },
  narrowDetail: { fontSize: 12.5 },
  download: { marginVertical: 6, maxWidth: "100%" },
  controls: { alignItems: "center", pointerEvents: "box-none" },
  transfer: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    height: MIN_TOUCH_SIZE,
    paddingLeft: 16,
  },
  installation: { paddingRight: 16 },
  transferBar: { flex: 1 },
  guide: { position: "absolute", top: -2, right: -2 },
});
