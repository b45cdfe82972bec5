import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { StackScreen } from "@/components/common/Screen";
import { usePackDownload } from "@/components/common/usePackDownload";
import { useOpenPractice } from "@/components/navigation/routes";
import type { Category } from "@/data/packSchemas";
import { useColors } from "@/theme/useColors";

/** `categories` are the packs that failed; none if no installed pack has a suitable clip. */
type Props = { title: string; categories: Category[] };

export function NothingPlayable({ title, categories }: Props) {
  const colors = useColors();
  const openPractice = useOpenPractice();
  const downloadPack = usePackDownload();

  function downloadAgain() {
    categories.forEach(downloadPack);
    openPractice();
  }

  return (
    <StackScreen title={title}>
      {categories.length > 0 ? (
        <EmptyState
          illustration="problem"
          tone={colors.hint}
          message="These clips won’t play"
          detail="The download may be damaged. Your progress is safe."
        >
          <Button label="Download again" icon="download" tone={colors.brand} onPress={downloadAgain} />
        </EmptyState>
      ) : (
        <EmptyState illustration="conversation" message="Your packs have no clips for this.">
          <Button label="Choose a pack" tone={colors.brand} onPress={openPractice} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
