import { QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { Services } from "@/services/services";
import type { ServicesLoader } from "@/services/servicesLoader";
import { NewerSchemaError } from "@/storage/schemaVersion";

import { RECORDS_QUERY_KEY } from "./useRecordQuery";

type Launch =
  | { status: "opening" }
  | { status: "open"; services: Services; queryClient: QueryClient }
  | { status: "failed"; isDataNewer: boolean; retry: () => void };

function createQueryClient({ records }: Services): QueryClient {
  const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: "always", retry: false } } });
  records.state.subscribe(({ revision }, previous) => {
    if (revision !== previous.revision) void queryClient.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY] });
  });
  return queryClient;
}

export function useLaunch(loadServices: ServicesLoader): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: "opening" });
  const isOpening = launch.status === "opening";

  useEffect(() => {
    if (!isOpening) return;
    const retry = () => setLaunch({ status: "opening" });
    loadServices().then(
      (services) => setLaunch({ status: "open", services, queryClient: createQueryClient(services) }),
      (error) => setLaunch({ status: "failed", isDataNewer: error instanceof NewerSchemaError, retry }),
    );
  }, [loadServices, isOpening]);

  return launch;
}
