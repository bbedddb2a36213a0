import { IMAGE_LIMIT_PARAMS, LIMITS } from '@arba/domain';
import type { ImagePickerOptions } from '@/core/imagePicker';
import { useServices } from '@/core/services';
import { useToast } from './useToast';

/**
 * Returns a function that opens the photo library and resolves to the body of an upload. It
 * resolves to null when the user cancels, or after a toast has said why the file was refused.
 */
export function useImagePicker(): (options?: ImagePickerOptions) => Promise<Uint8Array | null> {
  const { imagePicker } = useServices();
  const toast = useToast();
  return async (options = {}) => {
    try {
      const bytes = await imagePicker.pickImage(options);
      if (!bytes || bytes.length <= LIMITS.imageBytes) return bytes;
      toast.showFailure({ code: 'image_too_large', params: IMAGE_LIMIT_PARAMS });
    } catch {
      toast.showFailure({ code: 'image_unreadable' });
    }
    return null;
  };
}
