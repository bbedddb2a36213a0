import type { seriesErrors as source } from '@/i18n/en/errors/series';
import type { Translation } from '@/i18n/types';

export const seriesErrors: Translation<typeof source> = {
  opens_after_start: 'يجب أن يُفتح التسجيل قبل بدء الجلسة.',
  beyond_series_horizon: 'اختر يومًا من الأسابيع الأربعة القادمة.',
  series_ended: 'انتهت هذه السلسلة.',
};
