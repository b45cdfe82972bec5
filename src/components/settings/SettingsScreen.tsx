import { useState } from "react";

import { ListCard } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { StackScreen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import type { StackScreenProps } from "@/components/navigation/routes";
import { CATEGORIES } from "@/data/packSchemas";
import { useIndexRefreshOnFocus } from "@/hooks/usePacks";
import { useSettings } from "@/hooks/useSettings";
import { useColors } from "@/theme/useColors";

import { DownloadRow } from "./DownloadRow";
import { PracticeSettings } from "./PracticeSettings";
import { ResetSheet } from "./ResetSheet";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">) {
  const colors = useColors();
  const settings = useSettings();
  const [isResetOpen, setIsResetOpen] = useState(false);
  useIndexRefreshOnFocus();
  if (!settings) return <StackScreen title="Settings" />;

  return (
    <StackScreen title="Settings">
      <PracticeSettings settings={settings} />
      <Section title="Downloads">
        <ListCard>
          {CATEGORIES.map((category) => (
            <DownloadRow key={category} category={category} />
          ))}
        </ListCard>
      </Section>
      <Section title="App">
        <ListCard>
          <ListRow
            title="About Halbacht"
            detail="Privacy, voices and licenses"
            trailing={<Icon name="forward" size={14} color={colors.secondaryText} />}
            onPress={() => navigation.navigate("About")}
          />
          <ListRow
            title="Reset all progress"
            detail="Keeps packs and settings"
            trailing={<Icon name="replay" size={17} color={colors.wrong.text} />}
            onPress={() => setIsResetOpen(true)}
          />
        </ListCard>
      </Section>
      {isResetOpen && <ResetSheet onClose={() => setIsResetOpen(false)} />}
    </StackScreen>
  );
}
