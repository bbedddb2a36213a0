import type { clubPicker as source } from '@/i18n/en/clubPicker';
import type { Translation } from '@/i18n/types';

export const clubPicker: Translation<typeof source> = {
  title: 'اختر ناديًا',
  search: 'ابحث بالاسم',
  venues: 'أماكن لعبك',
  connected: 'أندية تستقبل الحجز عبر أربعة',
  noneConnected: 'لا نتائج. أضف ناديك مكانًا للعب واحجز فيه برسالة.',
  addVenue: 'إضافة مكان لعب',
  venueName: 'اسم المكان',
  mapPoint: 'الموقع على الخريطة (اختياري)',
  phone: 'الهاتف (اختياري)',
  saveVenue: 'حفظ المكان',
};
