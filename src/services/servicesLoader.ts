import type { Dependencies } from "./dependencies";
import { openServices, type Services } from "./services";

export type ServicesLoader = () => Promise<Services>;

/**
 * Opens the services once, and again only after a failure. Android can recreate the root view within one process, for
 * example when the font size changes. A second set would delete a running download and write the same keys.
 */
export function createServicesLoader(dependencies: Dependencies): ServicesLoader {
  let services: Promise<Services> | undefined;

  return () => {
    services ??= openServices(dependencies).catch((error: unknown) => {
      services = undefined;
      throw error;
    });
    return services;
  };
}
