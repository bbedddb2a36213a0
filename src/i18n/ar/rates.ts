import type { rates as source } from '@/i18n/en/rates';
import type { Translation } from '@/i18n/types';

export const rates: Translation<typeof source> = {
  title: 'الأسعار',
  subtitle: 'للملعب في الساعة. الأولوية لسعر المجموعة.',
  standard: 'السعر الأساسي',
  standardScope: 'حين لا ينطبق سعر آخر',
  standardLabel: 'السعر الأساسي (درهم)',
  standardHint: 'للملعب في الساعة. إن تُرك فارغًا اعتُمد المبلغ الذي يحدده المنظّم.',
  notSet: 'غير محدد',
  rate: 'سعر الملعب في الساعة (درهم)',
  perHour: '%{rateFils} للملعب في الساعة',
  appliesTo: 'ينطبق على',
  everyone: 'الجميع',
  certainHours: 'في ساعات محددة فقط',
  allHours: 'في كل الأوقات',
  add: 'إضافة سعر',
  edit: 'تعديل السعر',
  removed: 'أُزيل السعر',
  emptyTitle: 'سعر واحد للجميع',
  emptyMessage: 'أضف سعرًا لساعات الذروة، أو سعرًا خاصًا لمجموعة دائمة.',
};
