import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { usePackDownload } from "@/components/common/usePackDownload";
import { isTransferRunning } from "@/data/packStatus";
import { usePack } from "@/hooks/usePacks";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { formatSize } from "@/utils/formatting";

import { GradientCard } from "./GradientCard";

const { text, highlight, onHighlight } = ON_PLAYER_COLORS;
const BUTTON_TONE = { fill: highlight, onFill: onHighlight };

export function WelcomeCard() {
  const { pack } = usePack("numbers");
  const downloadPack = usePackDownload();
  const isTransferring = isTransferRunning(pack);
  const idleLabel = pack.status === "absent" ? `Get Numbers (${formatSize(pack.sizeBytes)})` : "Get Numbers";

  return (
    <GradientCard>
      <AppText variant="title" role="heading" color={text}>
        Catch every German number
      </AppText>
      <AppText color={text}>
        Hear it, type it, and learn why it was wrong. Download a pack once and it works offline, with no account and no
        ads.
      </AppText>
      <View style={styles.action}>
        <Button
          label={isTransferring ? "Downloading…" : idleLabel}
          icon="download"
          tone={BUTTON_TONE}
          disabled={isTransferring}
          onPress={() => downloadPack("numbers")}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: 8 },
});
