import type { members as source } from '@/i18n/en/members';
import type { Translation } from '@/i18n/types';

export const members: Translation<typeof source> = {
  title: 'الأعضاء',
  search: 'البحث بالاسم',
  owner: 'المالك',
  nameOnly: 'بلا حساب',
  levelAndReliability: 'المستوى %{level} · الالتزام %{percent}٪',
  noMatchTitle: 'لا أحد بهذا الاسم',
  noMatchMessage: 'تحقق من الكتابة، أو جرّب جزءًا أقصر من الاسم.',
  noAccounts: 'لا يوجد عضو مطابق لديه حساب.',
  changeRole: {
    confirm: 'تغيير الدور',
    admin: {
      action: 'منح الإشراف',
      title: 'منح الإشراف إلى %{name}؟',
      message: 'ينشئ المشرفون الجلسات ويغيّرون القواعد ويديرون الأعضاء ويرون ما على كل لاعب.',
      done: 'مُنح الإشراف إلى %{name}',
    },
    player: {
      action: 'سحب الإشراف',
      title: 'سحب الإشراف من %{name}؟',
      message: 'تبقى العضوية في المجموعة بصفة لاعب.',
      done: 'سُحب الإشراف من %{name}',
    },
  },
  remove: {
    action: 'إزالة من المجموعة',
    title: 'إزالة %{name}؟',
    message:
      'تُخلى أماكن هذا العضو في الجلسات القادمة بلا رسوم، ويبقى سجلّه وما عليه من مبالغ. يمكنه العودة بأي رابط دعوة سارٍ.',
    nameOnlyMessage:
      'تُخلى أماكن هذا اللاعب في الجلسات القادمة بلا رسوم. يبقى ما عليه في الحسابات، ولن يمكن استلام سجلّه بعد ذلك.',
    confirm: 'إزالة',
    done: 'تمت إزالة %{name}',
  },
};
