import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { BottomSheet } from "@/components/common/BottomSheet";
import { Button } from "@/components/common/Button";
import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import { ChipButton } from "@/components/common/Chip";
import { describePack } from "@/components/common/describePack";
import { IconButton } from "@/components/common/IconButton";
import { ListRow } from "@/components/common/ListRow";
import { usePackDownload } from "@/components/common/usePackDownload";
import type { Category } from "@/data/packSchemas";
import { isTransferRunning, type InstalledPack } from "@/data/packStatus";
import { usePack } from "@/hooks/usePacks";
import { useServices } from "@/hooks/useServices";
import { useColors } from "@/theme/useColors";
import { formatCount, formatSize } from "@/utils/formatting";

type Props = { category: Category };

export function DownloadRow({ category }: Props) {
  const colors = useColors();
  const { packInstaller } = useServices();
  const { installed, pack } = usePack(category);
  const downloadPack = usePackDownload();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const name = CATEGORY_NAMES[category].english;
  const tone = colors.categories[category];
  const startDownload = () => downloadPack(category);
  const installedText = installed && `${formatSize(installed.sizeBytes)} · ${formatCount(installed.itemCount, "clip")}`;
  const absentText = pack.status === "absent" ? `Not downloaded · ${formatSize(pack.sizeBytes)}` : undefined;

  return (
    <>
      <ListRow
        title={name}
        detail={describePack(pack, installed !== undefined) ?? installedText ?? absentText}
        trailing={
          <View style={styles.controls}>
            {pack.status === "absent" && (
              <IconButton
                icon="download"
                size={17}
                label={`Download ${name}`}
                color={tone.text}
                onPress={startDownload}
              />
            )}
            {pack.status === "outdated" && (
              <ChipButton text="Update" label={`Update ${name}`} tone={tone} onPress={startDownload} />
            )}
            {pack.status === "failed" && (
              <ChipButton text="Retry" label={`Retry ${name} download`} tone={tone} onPress={startDownload} />
            )}
            {pack.status === "downloading" && (
              <IconButton
                icon="wrong"
                size={18}
                label={`Cancel ${name} download`}
                color={tone.text}
                onPress={() => packInstaller.cancelTransfer(category)}
              />
            )}
            {installed && !isTransferRunning(pack) && (
              <IconButton
                icon="trash"
                size={17}
                label={`Delete ${name}`}
                color={colors.secondaryText}
                onPress={() => setIsDeleteOpen(true)}
              />
            )}
          </View>
        }
      />
      {installed && isDeleteOpen && <DeleteSheet pack={installed} onClose={() => setIsDeleteOpen(false)} />}
    </>
  );
}

function DeleteSheet({ pack: { category, sizeBytes }, onClose }: { pack: InstalledPack; onClose: () => void }) {
  const { wrong } = useColors();
  const { packInstaller, toasts } = useServices();
  const name = CATEGORY_NAMES[category].english;

  function deletePack() {
    onClose();
    packInstaller
      .uninstallPack(category)
      .catch(() => toasts.show({ kind: "problem", message: `${name} couldn’t be deleted. Please try again.` }));
  }

  return (
    <BottomSheet
      title={`Delete ${name}?`}
      message={`This frees ${formatSize(sizeBytes)}. Your statistics and mistakes stay, and you can download the pack again.`}
      onClose={onClose}
    >
      <Button label="Delete" tone={wrong} onPress={deletePack} />
      <Button label="Cancel" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", marginRight: -10 },
});
