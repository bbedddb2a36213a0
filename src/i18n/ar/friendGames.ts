import type { friendGames as source } from '@/i18n/en/friendGames';
import type { Translation } from '@/i18n/types';

export const friendGames: Translation<typeof source> = {
  invite: 'دعوة الأصدقاء',
  methods: { link: 'برابط', coPlayers: 'لعبت معهم' },
  inviteOne: 'دعوة',
  inviteNamed: 'دعوة %{name}',
  invited: 'مدعو',
  noCoPlayers: 'سيظهر هنا من لعبت معهم. يمكنك الآن إرسال رابط.',
  decline: {
    action: 'رفض الدعوة',
    title: 'هل ترفض هذه الدعوة؟',
    message: 'ستختفي المباراة من صفحتك الرئيسية، وستحتاج إلى دعوة للعودة إليها.',
    confirm: 'رفض',
  },
};
