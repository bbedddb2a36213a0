import type { inbox as source } from '@/i18n/en/inbox';
import type { Translation } from '@/i18n/types';

export const inbox: Translation<typeof source> = {
  emptyTitle: 'لا جديد',
  emptyMessage: 'حين تحصل على مكان أو تتغيّر جلسة أو يُستحق مبلغ، ستجد الخبر هنا.',
  unread: 'جديد',
  timeAndGroup: '%{time} · %{groupName}',
  markAllRead: 'تحديد الكل كمقروء',
  allRead: 'تم تحديد الكل كمقروء',
  unseenPromotions: {
    one: 'صعد %{names} من قائمة الانتظار ولم يرَ الإشعار بعد.',
    two: 'صعد %{names} من قائمة الانتظار ولم يريا الإشعار بعد.',
    other: 'صعد %{names} من قائمة الانتظار ولم يروا الإشعار بعد.',
  },
  settings: {
    title: 'إشعارات البريد الإلكتروني',
    intro: 'تصلك كل الإشعارات في الوارد. اختر ما يصلك منها بالبريد الإلكتروني أيضًا.',
  },
  categories: {
    promotion: { label: 'الحصول على مكان', hint: 'عند صعودك من قائمة الانتظار.' },
    offer: { label: 'الأماكن المعروضة', hint: 'عند عرض مكان أو أخذ مكانك.' },
    change: { label: 'التغييرات', hint: 'عند نقل جلسة أو تغيير مشرف لمكانك.' },
    cancellation: { label: 'الإلغاءات', hint: 'عند إلغاء إحدى جلساتك.' },
    money: { label: 'الرسوم', hint: 'ما عليك دفعه بعد الجلسة.' },
    organising: { label: 'التنظيم', hint: 'حين تحتاج جلسة تنظّمها إلى متابعتك.' },
    booking: { label: 'حجوزات الملاعب', hint: 'طلبات الملاعب والردود عليها.' },
    announcement: { label: 'الإعلانات', hint: 'رسائل المشرفين.' },
    reminder: { label: 'التذكيرات', hint: 'قبل جلسة ستلعب فيها.' },
  },
};
