import {useMemo, useState, type ReactElement} from 'react';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {enableScreens} from 'react-native-screens';
import {useStore} from 'zustand';
import {useServices} from '../shared/hooks';
import {useColors} from '../shared/theme';
import type {StackParams} from './routes';
import {STAGES} from './stages';
import {Standby} from './Standby';
import {useArrivals} from './useArrivals';

// Phones do this by default. In a browser it takes hidden tabs out of the keyboard's path.
enableScreens();

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const {page} = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );
}

export function Navigator(): ReactElement {
  const {family, settings} = useServices();
  const phase = useStore(family.state, state => state.phase);
  const setupDone = useStore(settings.state, state => state.setupDone);
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<StackParams>();
  const [openingScreen, setOpeningScreen] = useState<string>();
  useArrivals(navigation, openingScreen);

  if (phase === 'loading' || phase === 'unreachable') {
    return (
      <Standby
        trouble={phase === 'unreachable' ? phase : undefined}
        onRetry={family.retry}
      />
    );
  }
  const stage = phase === 'active' && !setupDone ? 'setup' : phase;
  const noteOpeningScreen = (): void =>
    setOpeningScreen(navigation.getRootState()?.routes[0]?.name);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={noteOpeningScreen}
      onStateChange={noteOpeningScreen}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(STAGES[stage]).map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            navigationKey={stage}
            getComponent={getComponent}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
