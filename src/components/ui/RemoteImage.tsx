import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/store/useStores';

interface RemoteImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad' | 'onError'> {
  /** Relative to the API's base address, such as a person's `photoUrl`. */
  path: string;
  /** Read by screen readers. Without it the image is decorative. */
  label?: string;
}

/** An image that the API serves to the signed-in account. The device keeps it for use offline. */
export function RemoteImage({ path, label = '', ...props }: RemoteImageProps): ReactNode {
  const { auth, services } = useStores();
  const token = useStore(auth, (state) => state.token);
  const uri = services.api.baseUrl + path;
  // In a browser, expo-image fetches again whenever the identity of `source` changes.
  const source = useMemo(
    () => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
  return (
    <Image
      {...props}
      source={source}
      recyclingKey={path}
      cachePolicy="memory-disk"
      accessible={label !== ''}
      accessibilityLabel={label}
    />
  );
}
