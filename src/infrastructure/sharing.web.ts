import type { Sharing } from '@/core/device';
import { clipboard } from './clipboard';

export const sharing: Sharing = {
  async shareText(text) {
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      // AbortError means that the user closed the sheet; any other error, that none opened.
      if (error instanceof DOMException && error.name === 'AbortError') return 'shared';
      await clipboard.writeText(text);
      return 'copied';
    }
  },
  async shareFile({ name, mediaType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(content)], { type: mediaType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
