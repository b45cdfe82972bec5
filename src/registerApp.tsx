import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import type { Dependencies } from "./services/dependencies";
import { createServicesLoader } from "./services/servicesLoader";

/** Starts the app with the adapters of an entry point. */
export function registerApp(dependencies: Dependencies): void {
  void preventAutoHideAsync();
  const loadServices = createServicesLoader(dependencies);
  registerRootComponent(() => <App loadServices={loadServices} />);
}
