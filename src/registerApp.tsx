import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import type { Dependencies } from "./services/dependencies";

/** Starts the app with the adapters of an entry point. */
export function registerApp(dependencies: Dependencies): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
