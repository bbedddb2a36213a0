import type { bookingChat as source } from '@/i18n/en/bookingChat';
import type { Translation } from '@/i18n/types';

export const bookingChat: Translation<typeof source> = {
  title: 'المحادثة',
  message: 'رسالة',
  send: 'إرسال',
  sending: 'جارٍ الإرسال',
  notSent: 'لم تُرسل',
  staffName: '%{name} · النادي',
  unread: { one: 'رسالة جديدة', two: 'رسالتان', other: '%{count} جديدة' },
  playersOnly: 'المحادثة للاعبي هذه الجلسة. انضم إليها لقراءتها.',
  events: {
    requested: 'طُلبت الملاعب',
    confirmed: 'أكّد النادي الحجز',
    suggested: 'اقترح النادي موعدًا آخر',
    declined: 'رفض النادي الطلب',
    accepted: 'قبل المنظّم الموعد الجديد',
    refused: 'رفض المنظّم الموعد المقترح',
    expired: 'انتهى الحجز المؤقت للموعد المقترح',
    moved: 'نقل النادي الحجز',
    cancelled: 'ألغى النادي الحجز',
    changed: 'تغيّرت الجلسة وتحتاج إلى رد جديد',
    withdrawn: 'لم يعد المنظّم بحاجة إلى هذه الملاعب',
    sessionCancelled: 'ألغى المنظّم الجلسة',
  },
};
