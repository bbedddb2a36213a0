import type { calendar as source } from '@/i18n/en/calendar';
import type { Translation } from '@/i18n/types';

export const calendar: Translation<typeof source> = {
  title: 'التقويم',
  offTitle: 'جلساتك في تقويمك',
  offMessage: 'أضف أربعة مرة واحدة، فتظهر كل جلسة تنضم إليها وتتحدّث عند نقلها أو إلغائها.',
  create: 'إنشاء رابط التقويم',
  subscribe: 'إضافة إلى تقويمي',
  noApp: 'لم يفتح أي تطبيق تقويم الرابط، فتم نسخه. اتبع خطوات تقويمك.',
  linkTitle: 'رابطك الخاص مفعّل',
  linkHint: 'من يملكه يرى متى تلعب وأين، فاحتفظ به لنفسك.',
  copy: 'نسخ الرابط',
  howTo: 'طريقة الإضافة',
  apps: {
    apple: { name: 'تقويم Apple', steps: 'اضغط «إضافة إلى تقويمي» ثم «اشتراك».' },
    google: {
      name: 'تقويم Google',
      steps: 'في موقعه اختر «تقاويم أخرى» ثم «من عنوان URL» والصق الرابط.',
    },
    outlook: {
      name: 'تقويم Outlook',
      steps: 'اختر «إضافة تقويم» ثم «الاشتراك من الويب» والصق الرابط.',
    },
  },
  delay: 'قد تتأخر التقاويم ساعات في إظهار التغيير، أما أربعة فيخبرك فورًا.',
  revoke: {
    replace: { action: 'إنشاء رابط جديد', title: 'استبدال رابطك؟' },
    turnOff: { action: 'إيقاف', title: 'إيقاف رابطك؟' },
  },
  revokeMessage: 'لن تصل جلساتك إلى التقاويم التي تستخدم الرابط الحالي.',
  revoked: 'لم يعد الرابط القديم يعمل',
};
