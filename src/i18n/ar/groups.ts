import type { groups as source } from '@/i18n/en/groups';
import type { Translation } from '@/i18n/types';

export const groups: Translation<typeof source> = {
  create: 'إنشاء مجموعة',
  admin: 'مشرف',
  memberCount: {
    one: 'عضو واحد',
    two: 'عضوان',
    few: '%{count} أعضاء',
    many: '%{count} عضوًا',
    other: '%{count} عضو',
  },
  emptyTitle: 'لا مجموعات بعد',
  emptyMessage: 'أنشئ مجموعة لمبارياتك المعتادة، أو انضم برابط دعوة.',
};
