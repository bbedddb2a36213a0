import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/core/device';

export const clipboard: Clipboard = {
  readText: () => getStringAsync().catch(() => ''),
  async writeText(text) {
    await setStringAsync(text);
  },
};
