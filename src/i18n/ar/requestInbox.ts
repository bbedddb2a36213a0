import type { requestInbox as source } from '@/i18n/en/requestInbox';
import type { Translation } from '@/i18n/types';

export const requestInbox: Translation<typeof source> = {
  title: 'الطلبات',
  show: 'عرض',
  filters: {
    unanswered: {
      label: 'المفتوحة',
      emptyTitle: 'لا طلبات تنتظر',
      emptyMessage: 'تظهر طلبات المنظّمين الجديدة هنا فور وصولها.',
    },
    booked: {
      label: 'المحجوزة',
      emptyTitle: 'لا حجوزات قادمة',
      emptyMessage: 'أكّد طلبًا ليظهر هنا.',
    },
    recent: {
      label: 'المحادثات',
      emptyTitle: 'لا محادثات بعد',
      emptyMessage: 'يفتح كل طلب محادثة مع لاعبيه.',
    },
  },
  noSelectionTitle: 'اختر طلبًا',
  noSelectionMessage: 'تُفتح تفاصيله ومحادثته هنا.',
  fits: 'متاح: %{terms}',
  closed: 'خارج ساعات العمل',
  full: {
    zero: 'لا ملاعب متاحة',
    one: 'المتاح ملعب واحد فقط',
    two: 'المتاح ملعبان فقط',
    few: 'المتاح %{count} ملاعب فقط',
    many: 'المتاح %{count} ملعبًا فقط',
    other: 'المتاح %{count} ملعب فقط',
  },
  ownRequest: 'هذا طلبك، فيجب أن يرد عليه أحد زملائك.',
  confirm: 'تأكيد',
  confirmed: 'تم الحجز باسم %{name}',
  suggest: 'اقتراح موعد',
  decline: 'رفض',
  move: 'نقل',
  cancel: 'إلغاء الحجز',
  nearest: 'أقرب المواعيد المتاحة',
  noneNear: 'لا مواعيد متاحة خلال يوم. جرّب تاريخًا آخر.',
  start: 'البدء',
  freeCourts: 'الملاعب المتاحة',
  suggestHint: 'تُحجز الملاعب مؤقتًا حتى يرد المنظّم، لمدة أقصاها 24 ساعة.',
  moveHint: 'تُنقل الجلسة معه بالسعر نفسه.',
  suggestAt: 'اقتراح %{time}',
  moveTo: 'نقل إلى %{time}',
  reason: 'السبب (اختياري)',
  commonReasons: 'أسباب شائعة',
  reasons: { full: 'الملاعب محجوزة', maintenance: 'صيانة', event: 'بطولة', weather: 'الطقس' },
  actions: {
    declineRequest: {
      title: 'رفض هذا الطلب؟',
      message: 'الطلب من %{name} لموعد %{startAt}. تبقى قائمتهم ويمكنهم سؤال نادٍ آخر.',
      confirm: 'رفض الطلب',
    },
    cancelBooking: {
      title: 'إلغاء هذا الحجز؟',
      message: 'سيُلغي هذا جلسة %{name} في %{startAt} ويُبلغ لاعبيها، ولا يمكن التراجع عنه.',
      confirm: 'إلغاء الحجز والجلسة',
    },
  },
};
