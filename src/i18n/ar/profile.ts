import type { profile as source } from '@/i18n/en/profile';
import type { Translation } from '@/i18n/types';

export const profile: Translation<typeof source> = {
  edit: 'تعديل الملف الشخصي',
  friendGame: 'مباراة أصدقاء',
  balance: {
    title: 'الرصيد',
    nothingOwed: 'لا شيء عليك',
    to: 'إلى %{payee}',
    backFrom: 'يُعاد إليك من %{payee}',
    seeSplit: 'عرض التقسيم',
    howToPay: 'لا يحوّل التطبيق أي أموال. ادفع في الاستقبال أو مباشرة، ثم اضغط «لقد دفعت».',
    emptyMessage: 'يظهر هنا نصيبك من كل جلسة بعد انتهائها.',
  },
  reliability: {
    title: 'الالتزام',
    percent: '%{percent}%',
    summary: {
      few: 'حضرت %{attendedCount} من آخر %{count} جلسات.',
      other: 'حضرت %{attendedCount} من آخر %{count} جلسة.',
    },
    pending: {
      one: 'تظهر نسبتك بعد جلسة أخرى.',
      two: 'تظهر نسبتك بعد جلستين أخريين.',
      other: 'تظهر نسبتك بعد %{count} جلسات.',
    },
    explanation:
      'النسبة هي ما حضرته من آخر %{sessionCount} جلسة لك. يخفضها الغياب، والانسحاب بعد المهلة إذا لم يأخذ أحد مكانك. لا تُحتسب قائمة الانتظار ولا الانسحاب المجاني ولا الجلسات الملغاة. لا يراها إلا أنت ومشرفوك.',
    counted: 'الجلسات المحتسبة',
  },
  history: {
    title: 'الجلسات السابقة',
    seeAll: 'عرض الكل',
    outcomes: {
      attended: 'حضور · %{organiser}',
      noShow: 'غياب · %{organiser}',
      lateDrop: 'انسحاب متأخر · %{organiser}',
      replaced: 'حلّ محلك بديل · %{organiser}',
      sponsored: 'ضيفك · %{organiser}',
    },
    emptyTitle: 'لا جلسات بعد',
    emptyMessage: 'انضم إلى جلسة من الرئيسية، وستظهر هنا مع تقسيم تكلفتها بعد انتهائها.',
  },
  settingsTitle: 'الإعدادات',
  settings: {
    appearance: 'المظهر واللغة',
    reminders: 'التذكيرات والمنبّه',
    notices: 'إشعارات البريد',
    calendar: 'التقويم',
    account: 'الحساب والخصوصية',
  },
  switchToClub: 'الانتقال إلى مساحة النادي',
  switchToClubHint: 'لموظفي الأندية',
};
