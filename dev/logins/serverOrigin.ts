import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server runs on the machine that served this bundle. */
const hostname =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const SERVER_ORIGIN = `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
