import type { Category } from "@/data/packSchemas";
import type { PackFailure } from "@/data/packStatus";
import { useServices } from "@/hooks/useServices";

import { CATEGORY_NAMES } from "./categoryNames";

const FAILURE_MESSAGES: Record<PackFailure, string> = {
  network: "The download didn’t finish. Check your connection and retry.",
  timeout: "The download stalled. Check your connection and retry.",
  diskFull: "Your phone is out of space. Free some up and retry.",
  damaged: "The download arrived damaged, so it wasn’t installed. Please retry.",
  tooLarge: "This pack is too large for this version of Halbacht.",
  foreignUrl: "This pack isn’t on Halbacht’s server, so it wasn’t downloaded.",
};

/** Returns a function that installs a pack and tells the learner why that failed, if it does. */
export function usePackDownload(): (category: Category) => void {
  const { packInstaller, toasts } = useServices();
  return (category) =>
    void packInstaller.installPack(category).then((failure) => {
      if (failure)
        toasts.show({ kind: "problem", message: `${CATEGORY_NAMES[category].english}: ${FAILURE_MESSAGES[failure]}` });
    });
}
