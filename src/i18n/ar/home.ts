import type { home as source } from '@/i18n/en/home';
import type { Translation } from '@/i18n/types';

export const home: Translation<typeof source> = {
  noGroupsTitle: 'اجمع لاعبيك الأربعة',
  noGroupsMessage: 'أنشئ مجموعة لمبارياتك المعتادة، أو انضم إلى مجموعة بالرابط الذي وصلك.',
  noSessionsTitle: 'لا جلسات قادمة',
  noSessionsMessage: 'ستظهر هنا جلسات مجموعاتك القادمة فور إنشائها.',
  startFriendGame: 'إنشاء مباراة أصدقاء',
};
