import Constants from "expo-constants";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card, ListCard } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Illustration } from "@/components/common/Illustration";
import { ListRow } from "@/components/common/ListRow";
import { MixedText } from "@/components/common/MixedText";
import { StackScreen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import type { StackScreenProps } from "@/components/navigation/routes";
import { useColors } from "@/theme/useColors";

const SECTIONS = [
  {
    title: "Privacy",
    paragraphs: [
      "Halbacht has no account, no ads and no tracking. Your answers, mistakes and settings are stored only on this device. They aren’t part of a cloud backup, so uninstalling deletes them.",
      "The app goes online only to list and download clip packs. Those requests carry no identifier and nothing about your practice.",
    ],
  },
  {
    title: "Voices",
    paragraphs: [
      "Both voices are synthetic. The female voice is SVOX Pico (Apache 2.0). The male voice is eSpeak NG with the MBROLA voice de6 (Institute of Phonetics, Saarland University, and Faculté Polytechnique de Mons); it may not be sold or included in a sold product without permission.",
      "The conversations were written by an AI model and haven’t been checked by a native speaker. Halbacht isn’t connected to any exam board.",
    ],
  },
];

export function AboutScreen({ navigation }: StackScreenProps<"About">) {
  const colors = useColors();
  return (
    <StackScreen title="About">
      <Card>
        <View style={styles.identity}>
          <View style={[styles.logo, { backgroundColor: colors.brand.fill }]}>
            <Illustration name="times" color={colors.brand.onFill} height={48} />
          </View>
          <View style={styles.name}>
            <AppText variant="title">Halbacht</AppText>
            <AppText variant="detail" isSecondary>
              Version {Constants.expoConfig?.version}
            </AppText>
          </View>
        </View>
        <MixedText
          variant="body"
          text="Named after “halb acht”: 7:30, the time that every learner first hears as 8:30."
        />
      </Card>
      {SECTIONS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        </Section>
      ))}
      <ListCard>
        <ListRow
          title="Licenses"
          detail="Open-source software, font and icons"
          trailing={<Icon name="forward" size={14} color={colors.secondaryText} />}
          onPress={() => navigation.navigate("Licenses")}
        />
      </ListCard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
  logo: { width: 64, height: 64, borderRadius: 15, alignItems: "center", justifyContent: "center" },
  name: { flex: 1 },
});
