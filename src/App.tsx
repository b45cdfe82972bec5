import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { FatalErrorScreen } from "./components/common/FatalErrorScreen";
import { RootNavigator } from "./components/navigation/RootNavigator";
import { useLaunch } from "./hooks/useLaunch";
import { ServicesContext } from "./hooks/useServices";
import type { ServicesLoader } from "./services/servicesLoader";
import { DARK_COLORS, LIGHT_COLORS } from "./theme/colors";
import { FONT_ASSETS } from "./theme/typography";
import { ColorsContext } from "./theme/useColors";

type Props = { loadServices: ServicesLoader };

export function App({ loadServices }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorsContext value={useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS}>
          <LaunchGate loadServices={loadServices} />
        </ColorsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LaunchGate({ loadServices }: Props) {
  const launch = useLaunch(loadServices);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = launch.status !== "opening" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (launch.status === "failed" && launch.isDataNewer) {
    return (
      <FatalErrorScreen
        message="Please update Halbacht"
        detail="Your progress was saved by a newer version of the app. It stays untouched until you update."
      />
    );
  }
  if (launch.status === "failed") {
    return (
      <FatalErrorScreen
        message="Your progress couldn’t be opened"
        detail="Nothing was changed or deleted. If this keeps happening, restart your phone."
        onRetry={launch.retry}
      />
    );
  }
  return (
    <ServicesContext value={launch.services}>
      <QueryClientProvider client={launch.queryClient}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RootNavigator />
        </ErrorBoundary>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <FatalErrorScreen
      message="Something went wrong"
      detail="Your answers so far are saved."
      onRetry={() => resetErrorBoundary()}
    />
  );
}
