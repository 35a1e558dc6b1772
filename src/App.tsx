import { useFonts } from "expo-font";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { OverlayProvider } from "./components/overlays/OverlayProvider";
import { TapGuardProvider } from "./components/overlays/TapGuardProvider";
import { ServicesContext } from "./hooks/useServices";
import { Navigation } from "./navigation/Navigation";
import { NewerDatabaseError } from "./db/migrate";
import type { Services } from "./services/types";
import { ErrorBoundary } from "./shell/ErrorBoundary";
import { LocaleProvider } from "./shell/LocaleProvider";
import { ThemeProvider } from "./shell/ThemeProvider";
import { ErrorScreen } from "./shell/ErrorScreen";
import { UpgradeScreen } from "./shell/UpgradeScreen";
import { useLaunch } from "./shell/useLaunch";
import { UserLocale } from "./shell/UserLocale";
import { FONT_FILES } from "./theme/fonts";

void preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ServicesContext value={services}>
            <TapGuardProvider>
              <Launcher services={services} />
            </TapGuardProvider>
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Launcher({ services }: AppProps): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const launch = useLaunch(services);
  // Without its fonts the app still works, in the system's.
  const isWaiting = launch.status === "opening" || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!isWaiting) hideSplash();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (launch.status === "upgrading") {
    return (
      <LocaleProvider language={launch.language} units={services.device.units}>
        <UpgradeScreen progress={launch.progress} />
      </LocaleProvider>
    );
  }
  if (launch.status === "failed") {
    const isNewer = launch.error instanceof NewerDatabaseError;
    // A failed open can leave the SQLite module unusable, so a retry reloads the app.
    const retryLaunch = (): void => void services.device.reloadApp();
    return (
      <LocaleProvider language={launch.language} units={services.device.units}>
        {isNewer ? (
          <ErrorScreen kind="newer" onRetry={retryLaunch} />
        ) : (
          <ErrorScreen
            kind="unopened"
            error={launch.error}
            onRetry={retryLaunch}
          />
        )}
      </LocaleProvider>
    );
  }
  return (
    <Provider store={launch.store}>
      <UserLocale>
        <ErrorBoundary logger={services.logger}>
          <OverlayProvider>
            <Navigation />
          </OverlayProvider>
        </ErrorBoundary>
      </UserLocale>
    </Provider>
  );
}
