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
import {ServicesContext, useServices} from './src/shared/hooks/useServices';
import {WipeReasonContext} from './src/shared/hooks/useWipeReason';
import {createI18n, namespaceFor} from './src/shared/i18n/createI18n';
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
  const {services, wipedBecause} = state;
  return (
    <ServicesContext key={services.core.identity.deviceId()} value={services}>
      <WipeReasonContext value={wipedBecause}>
        <Screens />
      </WipeReasonContext>
    </ServicesContext>
  );
}

function Screens(): ReactElement {
  const {core, family} = useServices();
  const mode = useStore(family.state, ({household}) => household?.me.mode);
  return (
    <I18nextProvider i18n={core.i18n} defaultNS={namespaceFor(mode)}>
      <ToastProvider>
        <ConfirmProvider>
          <UpgradeProvider>
            <Navigator />
          </UpgradeProvider>
        </ConfirmProvider>
      </ToastProvider>
    </I18nextProvider>
  );
}
