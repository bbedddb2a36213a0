import type { announcements as source } from '@/i18n/en/announcements';
import type { Translation } from '@/i18n/types';

export const announcements: Translation<typeof source> = {
  title: 'الإعلانات',
  emptyTitle: 'لا إعلانات بعد',
  emptyMessage: 'عندما يرسل مشرف إعلانًا، يظهر هنا وفي الوارد.',
  reach: {
    group: 'يصل الإعلان إلى كل الأعضاء، في الوارد وبالبريد الإلكتروني.',
    session: 'يصل الإعلان إلى اللاعبين ومن في قائمة الانتظار، في الوارد وبالبريد الإلكتروني.',
  },
  compose: 'إعلان جديد',
  text: 'الرسالة',
  send: 'إرسال',
  sent: 'أُرسل الإعلان',
  byline: 'من %{name} · %{createdAt}',
};
