import { useAppNavigation } from "@/components/navigation/routes";
import { ERROR_CAUSE_LABELS } from "@/data/errorLabels";
import type { ErrorCause } from "@/data/errorTypes";
import { useColors } from "@/theme/useColors";

import { Chip } from "./Chip";
import { ListRow } from "./ListRow";

type Props = { cause: ErrorCause; detail: string };

/** Starts a drill on items in which `cause` can occur. */
export function CauseRow({ cause, detail }: Props) {
  const navigation = useAppNavigation();
  const { brand } = useColors();
  const { title } = ERROR_CAUSE_LABELS[cause];
  return (
    <ListRow
      title={title}
      detail={detail}
      label={`Practice ${title}, ${detail}`}
      trailing={<Chip text="Practice" tone={brand} />}
      onPress={() => navigation.navigate("Drill", { request: { type: "cause", cause } })}
    />
  );
}
