import type { ErrorMap } from '../api/definitions';
import { LIMITS } from '../common';

/** The params of `image_too_large` and `image_too_many_pixels`. */
export const IMAGE_LIMIT_PARAMS = {
  limitMegabytes: LIMITS.imageBytes / 1024 ** 2,
  limitMegapixels: LIMITS.imagePixels / 1_000_000,
};

export const imageErrors = {
  image_unreadable: { status: 400, message: 'The body is not a JPEG, PNG, WebP, GIF or AVIF.' },
  image_too_large: { status: 413, message: 'The image file is larger than limitMegabytes.' },
  image_too_many_pixels: { status: 413, message: 'The image is larger than limitMegapixels.' },
} satisfies ErrorMap;
