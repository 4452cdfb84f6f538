import {useMemo, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {CrashBoundary} from './src/navigation/CrashBoundary';
import {Navigator} from './src/navigation/Navigator';
import {Standby} from './src/navigation/Standby';
import type {Runtime} from './src/services/runtime';
import {ConfirmProvider, ToastProvider} from './src/shared/components';
import {ServicesContext} from './src/shared/hooks/useServices';
import {WipeReasonContext} from './src/shared/hooks/useWipeReason';
import {createI18n} from './src/shared/i18n/createI18n';
import {languageOf} from './src/shared/i18n/locale';
import {DarkModeContext, TextScaleContext} from './src/shared/theme';
import {UpgradeProvider} from './src/shared/upgrade/UpgradeProvider';

interface Props {
  runtime: Runtime;
  /** For a host with no text size setting of its own, such as a browser. */
  textScale?: number;
}

export function App({runtime, textScale = 1}: Props): ReactElement {
  const dark = useColorScheme() === 'dark';
  // Until the account's settings are read, and after a crash, the phone's language serves.
  const phoneI18n = useMemo(
    () => createI18n(languageOf(runtime.ports.phone.locale)),
    [runtime],
  );
  return (
    <DarkModeContext value={dark}>
      <CrashBoundary i18n={phoneI18n}>
        <I18nextProvider i18n={phoneI18n}>
          <TextScaleContext value={textScale}>
            <SafeAreaProvider>
              <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
              <RunningApp runtime={runtime} />
            </SafeAreaProvider>
          </TextScaleContext>
        </I18nextProvider>
      </CrashBoundary>
    </DarkModeContext>
  );
}

function RunningApp({runtime}: {runtime: Runtime}): ReactElement {
  const state = useStore(runtime.state);
  if (state.status !== 'ready') {
    return (
      <Standby
        trouble={state.status === 'failed' ? 'startFailed' : undefined}
        onRetry={runtime.retry}
      />
    );
  }
  const {core} = state.services;
  return (
    <ServicesContext key={core.identity.deviceId()} value={state.services}>
      <I18nextProvider i18n={core.i18n}>
        <WipeReasonContext value={state.wipedBecause}>
          <ToastProvider>
            <ConfirmProvider>
              <UpgradeProvider>
                <Navigator />
              </UpgradeProvider>
            </ConfirmProvider>
          </ToastProvider>
        </WipeReasonContext>
      </I18nextProvider>
    </ServicesContext>
  );
}
