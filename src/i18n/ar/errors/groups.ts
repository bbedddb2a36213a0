import type { groupErrors as source } from '@/i18n/en/errors/groups';
import type { Translation } from '@/i18n/types';

export const groupErrors: Translation<typeof source> = {
  group_full: 'المجموعة ممتلئة، وحدّها الأقصى %{limit} عضو.',
  invite_invalid: 'لم تعد الدعوة صالحة',
  expiry_in_past: 'اختر تاريخ انتهاء في المستقبل.',
  late_tier_duplicate: 'يبدأ رسما تأخير من الدقيقة نفسها. غيّر أحدهما.',
  whole_number_invalid: 'أدخل عددًا صحيحًا، مثل 12.',
  owner_must_hand_over: 'أنت مالك %{groupName}. انقل ملكيتها إلى عضو آخر أولًا.',
  owner_protected: 'يبقى المالك مشرفًا حتى ينقل ملكية المجموعة.',
  cannot_remove_self: 'لإزالة نفسك، غادر المجموعة.',
  account_required: 'ليس لهذا اللاعب حساب بعد. أرسل إليه رابطه الشخصي أولًا.',
  merge_clash:
    'سجلّ %{name} وهذا الحساب محسوبان معًا في جلسة %{startAt}. على مشرف أولًا إزالة أحدهما منها والتراجع عن دفعته.',
};
