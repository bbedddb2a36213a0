import { IMAGE_LIMIT_PARAMS, LIMITS } from '@arba/domain';
import sharp, { type ResizeOptions } from 'sharp';
import { ApiError } from '#platform/http/api-error';

// Uploads reach only the decoders of photo formats, and never those of SVG, TIFF or PDF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((name) => `VipsForeignLoad${name}Buffer`),
});

function refuseUnreadable(): never {
  throw new ApiError('image_unreadable');
}

/** Returns `bytes` as an upright, resized WebP. sharp writes no metadata, so no location remains. */
export async function normalizeImage(bytes: Uint8Array, size: ResizeOptions): Promise<Buffer> {
  if (bytes.length === 0) refuseUnreadable();
  // Some phone cameras write JPEGs that decode with a warning, which sharp refuses by default.
  const image = sharp(bytes, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError('image_too_many_pixels', IMAGE_LIMIT_PARAMS);
  }
  return image.resize(size).webp({ quality: 82 }).toBuffer().catch(refuseUnreadable);
}
