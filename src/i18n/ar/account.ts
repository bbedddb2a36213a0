import type { account as source } from '@/i18n/en/account';
import type { Translation } from '@/i18n/types';

export const account: Translation<typeof source> = {
  title: 'الحساب والخصوصية',
  dataTitle: 'بياناتك',
  privacyHint: 'ما يحفظه أربعة، ومن يراه',
  export: 'تصدير بياناتي',
  exportHint: 'ملفك الشخصي وأماكنك ورسومك ورسائلك',
  exporting: 'جارٍ تجهيز الملف…',
  devicesTitle: 'أجهزتك',
  signOut: 'تسجيل الخروج',
  signOutHint: 'من هذا الجهاز فقط',
  signOutEverywhere: 'الخروج من كل الأجهزة',
  signOutEverywhereHint: 'إن فقدت هاتفك أو شاركته مع غيرك',
  signOutEverywhereTitle: 'الخروج من كل الأجهزة؟',
  signOutEverywhereMessage: 'ستحتاج إلى تسجيل الدخول مجددًا على كل جهاز، ومنها هذا الجهاز.',
  delete: 'حذف حسابي',
  deleteTitle: 'حذف حسابك؟',
  consequences: {
    profile: 'يُمحى اسمك وبريدك الإلكتروني وصورتك ورسائلك.',
    places: 'تنسحب من الجلسات القادمة. وبعد مهلة الانسحاب يُعرض مكانك على الآخرين.',
    ownership: 'تنتقل مجموعاتك ومبارياتك إلى عضو آخر، أو تُغلق إن لم يوجد.',
    charges: 'تبقى الرسوم السابقة في السجلات دون اسمك. سدّد ما عليك أولًا إن أمكن.',
  },
  acknowledgeDeletion: 'أفهم أنه لا يمكن التراجع عن ذلك',
  confirmDeletion: 'احذف نهائيًا',
  deleted: 'حُذف حسابك.',
};
