import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The package's typings describe only its browser build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

export function authPersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage('kithbell-auth'));
}
