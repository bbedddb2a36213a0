import { File } from 'expo-file-system';
import {
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import type { ImagePicker } from '@/core/imagePicker';

export const imagePicker: ImagePicker = {
  async pickImage({ isSquare = false }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: isSquare,
      aspect: [1, 1],
      // The server cannot decode HEIC. iOS transcodes it to JPEG in the compatible mode, and
      // Android does when `quality` is below 1.
      preferredAssetRepresentationMode: RepresentationMode.Compatible,
      quality: 0.8,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // Only a browser sets `asset.file`.
    const file = asset.file ?? new File(asset.uri);
    return new Uint8Array(await file.arrayBuffer());
  },
};
