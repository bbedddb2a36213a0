import type { desk as source } from '@/i18n/en/desk';
import type { Translation } from '@/i18n/types';

export const desk: Translation<typeof source> = {
  title: 'الاستقبال',
  search: 'ابحث عن لاعب أو مجموعة',
  clearSearch: 'مسح البحث',
  emptyTitle: 'لا حجوزات في هذا اليوم',
  emptyMessage: 'أكّد طلبًا ليظهر لاعبوه هنا.',
  noMatchTitle: 'لا أحد بهذا الاسم',
  noMatchMessage: 'جرّب جزءًا من الاسم، أو اسم مجموعة اللاعب.',
  noPlayers: 'لا لاعبين بعد',
  checkInOpens: 'تسجيل الحضور من %{time}',
  statuses: {
    provisional: 'مبالغ مبدئية',
    final: 'مبالغ نهائية',
    cancelled: 'ملغى: أزل علامة كل دفعة عند ردّها',
  },
  paid: 'مدفوع',
  unpaid: 'المطلوب',
  checkIn: 'تسجيل الحضور',
  checkInPlayer: 'تسجيل الحضور: %{name}',
  arrived: 'وصل %{time}',
  absent: 'غائب',
  playerPaid: 'دفع %{name} مبلغ %{amountFils}',
  nothingDue: 'لا مستحقات',
  stillDue: 'المتبقي %{amountFils}',
  toReturn: 'يُردّ له %{amountFils}',
  collected: 'المحصّل',
  toCollect: 'المتبقي',
  totalToReturn: 'للإرجاع',
  total: 'إجمالي اليوم',
  progress: 'حضر %{arrived} من %{total} · دفع %{paid}',
};
