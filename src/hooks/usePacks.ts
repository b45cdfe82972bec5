import { useFocusEffect } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useStore } from "zustand";

import type { Clip } from "@/data/clipQueue";
import { CATEGORIES, type Category } from "@/data/packSchemas";
import { getPackStatus } from "@/data/packStatus";

import { useServices } from "./useServices";

const INDEX_QUERY_KEY = ["packIndex"];

export function useInstalledCategories(): Category[] {
  const packs = useStore(useServices().packLibrary.state);
  return CATEGORIES.filter((category) => packs[category]);
}

/** Returns a function that reads the index again. */
export function useIndexRefresh(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: INDEX_QUERY_KEY }, { cancelRefetch: false }),
    [queryClient],
  );
}

/** Reads the index whenever the screen opens or returns from the background. */
export function useIndexRefreshOnFocus(): void {
  const { deviceState } = useServices();
  const refreshIndex = useIndexRefresh();
  useFocusEffect(
    useCallback(() => {
      refreshIndex();
      return deviceState.subscribe(({ isForeground }, previous) => {
        if (isForeground && !previous.isForeground) refreshIndex();
      });
    }, [deviceState, refreshIndex]),
  );
}

export function usePack(category: Category) {
  const { packSource, packLibrary, packInstaller } = useServices();
  const index = useQuery({
    queryKey: INDEX_QUERY_KEY,
    queryFn: () => packSource.fetchIndex(),
    staleTime: Infinity,
    retryOnMount: false,
  });
  const installed = useStore(packLibrary.state, (packs) => packs[category]);
  const transfer = useStore(packInstaller.transfers, (transfers) => transfers[category]);
  const entry = index.isSuccess ? index.data.find((candidate) => candidate.category === category) : undefined;
  return { installed, pack: getPackStatus({ installed, transfer, entry, isIndexPending: !entry && index.isFetching }) };
}

/** Returns the clips of an installed pack; none while they load. */
export function usePackClips(category: Category): Clip[] {
  const { packLibrary } = useServices();
  const directory = useStore(packLibrary.state, (packs) => packs[category]?.directory);
  return (
    useQuery({
      queryKey: ["packClips", category, directory],
      queryFn: () => packLibrary.loadClips(category),
      gcTime: 0,
    }).data ?? []
  );
}
