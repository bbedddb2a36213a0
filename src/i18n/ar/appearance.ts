import type { appearance as source } from '@/i18n/en/appearance';
import type { Translation } from '@/i18n/types';

export const appearance: Translation<typeof source> = {
  title: 'المظهر',
  look: 'السمة',
  looks: { night: 'ليل', daylight: 'نهار', dune: 'كثبان', glass: 'زجاج', dusk: 'غسق' },
  language: 'اللغة',
  deviceLanguage: 'لغة الجهاز',
  languages: { en: 'English', ar: 'العربية' },
  timeNote: 'الأوقات دائمًا بنظام 24 ساعة وبتوقيت الخليج.',
};
