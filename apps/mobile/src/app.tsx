import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Directed, ThemeProvider, Toasts } from './design';
import { useLaunch, type Launch } from './features/start-up/launch';
import { Splash } from './features/start-up/splash';
import { StartUp } from './features/start-up/start-up';
import { LanguageProvider } from './hooks/language';
import { ServicesContext, useLive, type Services } from './hooks/services';
import { Navigation } from './navigation/navigation';

/** The whole app. An entry point hands it the engine and the device. */
export function App(services: Services): ReactNode {
  const launch = useLaunch(services.client);
  return launch.stage === 'starting' ? <Splash /> : <Shell {...services} launch={launch} />;
}

function Shell({ client, platform, launch }: Services & { launch: Launch }): ReactNode {
  const services = useMemo(() => ({ client, platform }), [client, platform]);
  const session = useLive(client.session);
  const language = useLive(client.preferences).language ?? platform.language() ?? 'en';
  const { touched } = client.signals;
  const activity =
    Platform.OS === 'web' ? { onPointerDown: touched, onKeyDownCapture: touched } : { onTouchStart: touched };

  return (
    <ServicesContext value={services}>
      <LanguageProvider
        language={language}
        timeZone={session.state === 'signed_out' ? 'UTC' : session.company.timeZone}
      >
        <ThemeProvider language={language} fontFamily={platform.fontFamily}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="light" />
            <Directed {...activity}>
              <StartUp {...launch}>
                <Navigation session={session} />
              </StartUp>
              <Toasts />
            </Directed>
          </SafeAreaProvider>
        </ThemeProvider>
      </LanguageProvider>
    </ServicesContext>
  );
}
