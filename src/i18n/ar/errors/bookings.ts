import type { bookingErrors as source } from '@/i18n/en/errors/bookings';
import type { Translation } from '@/i18n/types';

export const bookingErrors: Translation<typeof source> = {
  block_ends_before_start: 'لا يمكن أن ينتهي الإغلاق قبل أن يبدأ.',
  weekly_block_too_long: 'أقصى مدة للإغلاق الأسبوعي 24 ساعة.',
  block_in_past: 'هذا الوقت قد مضى.',
  block_collides: {
    one: 'هذا الملعب محجوز باسم %{names} في %{startAt}.',
    two: 'يتعارض مع حجزين، أولهما في %{startAt}: %{names}.',
    few: 'يتعارض مع %{count} حجوزات، أولها في %{startAt}: %{names}.',
    many: 'يتعارض مع %{count} حجزًا، أولها في %{startAt}: %{names}.',
    other: 'يتعارض مع %{count} حجز، أولها في %{startAt}: %{names}.',
  },
  rate_scope_required: 'اختر مجموعة أو ساعات محددة. ما عدا ذلك يُحسب بالسعر الأساسي.',
  court_count_mismatch: 'اختر من الملاعب بعدد ملاعب الجلسة: %{courts}.',
  club_closed: 'النادي مغلق في هذا الوقت.',
  courts_unavailable: 'لم تعد هذه الملاعب متاحة. اختر وقتًا آخر أو ملاعب أخرى.',
  slot_in_past: 'هذا الوقت قد مضى.',
  slot_unchanged: 'لن يتغيّر شيء. اختر وقتًا آخر.',
  club_not_connected: 'لا يستقبل هذا النادي الطلبات عبر أربعة. تواصل معه مباشرة.',
  club_is_connected: 'يؤكد هذا النادي حجوزاته بنفسه. أرسل إليه طلبًا.',
  request_exists: 'سبق طلب ملاعب لهذه الجلسة.',
  request_state_changed: 'تغيّر هذا الحجز للتو. راجعه ثم حاول مجددًا.',
  hold_expired: 'لم يعد النادي يحتفظ بهذا الموعد. اطلبه مجددًا في المحادثة.',
  cost_fixed_by_club: 'أكّد النادي هذا الحجز بسعر %{priceFils}، فلا يمكن تغيير التكلفة.',
};
