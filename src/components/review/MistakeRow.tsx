import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { PreviewIcon } from "@/components/common/PreviewIcon";
import { usePackDownload } from "@/components/common/usePackDownload";
import { useOpenPractice } from "@/components/navigation/routes";
import { formatAnswer } from "@/data/answerDisplay";
import { CORRECT_REVIEWS_TO_CLEAR } from "@/data/mistakes";
import type { Mistake } from "@/data/progressSchemas";
import { useClipPreview } from "@/hooks/useClipPreview";
import { useServices } from "@/hooks/useServices";
import { CARD_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { formatDay, formatFrequency } from "@/utils/formatting";
import { type LocalDate, toLocalDate } from "@/utils/localDate";

type Props = { mistake: Mistake; today: LocalDate; isPackInstalled: boolean; isFirst: boolean; isLast: boolean };

const REMOVE_ACTIONS = [{ name: "remove", label: "Remove" }];
const REMOVE_WIDTH = 104;

export const MistakeRow = memo(function MistakeRow({ mistake, today, isPackInstalled, isFirst, isLast }: Props) {
  const { itemId, category, missCount, correctStreak } = mistake;
  const colors = useColors();
  const { mistakeService, toasts } = useServices();
  const { isPlaying, togglePlayback } = useClipPreview(category, itemId);
  const downloadPack = usePackDownload();
  const openPractice = useOpenPractice();

  const tone = colors.categories[category];
  const title = formatAnswer(mistake.answerFormat, mistake.answer);
  const history = `Missed ${formatFrequency(missCount)} · ${formatDay(toLocalDate(new Date(mistake.lastMissedAt)), today)}`;

  function removeMistake() {
    void mistakeService.removeMistake(itemId);
    toasts.show({
      kind: "info",
      message: `Mistake removed: ${title}`,
      action: { label: "Undo", onPress: () => void mistakeService.restoreMistake(itemId) },
    });
  }

  function downloadMissingPack() {
    downloadPack(category);
    openPractice();
  }

  const rowProps = isPackInstalled
    ? {
        detail: history,
        label: `${title}, ${history}, ${correctStreak} of ${CORRECT_REVIEWS_TO_CLEAR} correct reviews`,
        accessibilityHint: "Plays the clip",
        onPress: togglePlayback,
        trailing: isPlaying ? (
          <PreviewIcon isPlaying tone={tone} />
        ) : (
          <ReviewDots filledCount={correctStreak} color={tone.fill} />
        ),
      }
    : {
        detail: `${history}\nDownload to review`,
        label: `${title}, ${history}, Download to review`,
        onPress: downloadMissingPack,
        trailing: <Icon name="download" size={17} color={tone.text} />,
      };

  return (
    <Swipeable
      testID={`swipe-${itemId}`}
      containerStyle={[isFirst && styles.first, isLast && styles.last]}
      overshootRight={false}
      rightThreshold={REMOVE_WIDTH * 0.75}
      renderRightActions={() => <RemoveLabel />}
      onSwipeableOpen={removeMistake}
    >
      <ListRow
        title={title}
        accessibilityActions={REMOVE_ACTIONS}
        onAccessibilityAction={removeMistake}
        {...rowProps}
      />
    </Swipeable>
  );
});

function ReviewDots({ filledCount, color }: { filledCount: number; color: string }) {
  return (
    <View style={styles.dots}>
      {Array.from({ length: CORRECT_REVIEWS_TO_CLEAR }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { borderColor: color }, index < filledCount && { backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

function RemoveLabel() {
  const { wrong } = useColors();
  return (
    <View aria-hidden style={[styles.remove, { backgroundColor: wrong.fill }]}>
      <AppText variant="strong" color={wrong.onFill} maxFontSizeMultiplier={1.4}>
        Remove
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  dots: { flexDirection: "row", gap: 5 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  remove: { width: REMOVE_WIDTH, alignItems: "center", justifyContent: "center" },
});
