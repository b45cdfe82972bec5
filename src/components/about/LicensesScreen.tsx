import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { ListCard } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { StackScreen } from "@/components/common/Screen";
import { CARD_PADDING } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { formatCount } from "@/utils/formatting";

import LICENSES from "../../../assets/licenses.json";

export function LicensesScreen() {
  return (
    <StackScreen title="Licenses">
      {LICENSES.map((group) => (
        <LicenseCard key={group.license} {...group} />
      ))}
    </StackScreen>
  );
}

function LicenseCard({ license, text, packages }: (typeof LICENSES)[number]) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <ListRow
        title={license}
        detail={
          packages.length > 2 ? formatCount(packages.length, "package") : packages.map(({ name }) => name).join(", ")
        }
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "minus" : "plus"} size={14} color={colors.secondaryText} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {packages.map(({ name, copyright }) => (
            <View key={name}>
              <AppText variant="strong">{name}</AppText>
              <AppText variant="detail" isSecondary>
                {copyright}
              </AppText>
            </View>
          ))}
          <AppText variant="detail">{text}</AppText>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { padding: CARD_PADDING, gap: 12 },
});
