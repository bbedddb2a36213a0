import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '@/core/storage';

/** AsyncStorage uses the origin's local storage, which every tab shares. */
export const storage: DeviceStorage = {
  ...AsyncStorage,
  subscribe(listener) {
    function handleChange({ key }: StorageEvent): void {
      if (key !== null) listener(key);
    }
    window.addEventListener('storage', handleChange);
    return () => window.removeEventListener('storage', handleChange);
  },
};
