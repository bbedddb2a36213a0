import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/core/device';

/** A browser has no keychain, so the token is kept in the origin's local storage. */
export const secureStorage: KeyValueStorage = AsyncStorage;
