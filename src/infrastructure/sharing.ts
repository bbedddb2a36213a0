import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '@/core/device';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },
  async shareFile({ name, mediaType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: mediaType });
  },
};
