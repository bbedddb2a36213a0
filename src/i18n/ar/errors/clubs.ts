import type { clubErrors as source } from '@/i18n/en/errors/clubs';
import type { Translation } from '@/i18n/types';

export const clubErrors: Translation<typeof source> = {
  phone_invalid: 'أدخل رقم هاتف واحدًا، مثل 0501234567.',
  weekday_required: 'اختر يومًا واحدًا على الأقل.',
  last_staff_member: 'يحتاج النادي إلى موظف واحد على الأقل. ادعُ موظفًا آخر أولًا.',
  court_in_use: 'الملعب %{court} محجوز في %{startAt}. انقل ذلك الحجز أو ألغِه أولًا.',
};
