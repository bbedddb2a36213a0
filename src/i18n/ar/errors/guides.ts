import type { guidesErrors as source } from '@/i18n/en/errors/guides';
import type { Translation } from '@/i18n/types';

export const guidesErrors: Translation<typeof source> = {
  guide_empty: 'أضف أولًا موقع المدخل أو ملاحظات أو خريطة للملاعب.',
};
