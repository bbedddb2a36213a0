import type { imageErrors as source } from '@/i18n/en/errors/images';
import type { Translation } from '@/i18n/types';

export const imageErrors: Translation<typeof source> = {
  image_unreadable: 'تعذّرت قراءة هذا الملف كصورة. اختر صورة بصيغة JPEG أو PNG أو WebP.',
  image_too_large: 'حجم الصورة يتجاوز %{limitMegabytes} ميغابايت. اختر صورة أصغر.',
  image_too_many_pixels: 'دقة الصورة تتجاوز %{limitMegapixels} ميغابكسل. اختر صورة أصغر.',
};
