import type { groupErrors as source } from '@/i18n/en/errors/groups';
import type { Translation } from '@/i18n/types';

export const groupErrors: Translation<typeof source> = {
  group_full: 'المجموعة ممتلئة، وحدّها الأقصى %{limit} عضو.',
  invite_invalid: 'لم تعد الدعوة صالحة',
  expiry_in_past: 'اختر تاريخ انتهاء في المستقبل.',
  late_tier_duplicate: 'يبدأ رسما تأخير من الدقيقة نفسها. غيّر أحدهما.',
};
