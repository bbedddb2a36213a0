import type { sharing as source } from '@/i18n/en/sharing';
import type { Translation } from '@/i18n/types';

export const sharing: Translation<typeof source> = {
  title: 'شارك الجلسة',
  kind: 'ما تريد مشاركته',
  kinds: { list: 'القائمة', need: 'طلب لاعبين', cost: 'التكلفة' },
  hints: {
    list: 'يمكن للاعبين إضافة أسمائهم في المحادثة، ثم يلصق المشرف القائمة هنا لتحديث الجلسة.',
    need: 'يفتح الرابط هذه الجلسة، فيحجز العضو مكانه بضغطة واحدة.',
    cost: 'لا تذكر الرسالة أي اسم. يرى كل لاعب مبلغه في أربعة.',
  },
  addInvite: 'إضافة رابط الدعوة',
  addInviteHint: 'يستطيع عندها كل من يرى الرسالة أن ينضم.',
  copy: 'نسخ',
  share: 'مشاركة',
  nothing: 'لا شيء للمشاركة',
  text: {
    when: '📅 %{startAt}–%{end}',
    where: '\u200f📍 %{where}',
    price: '\u200f💰 %{shareFils} للاعب عند اكتمال العدد',
    entry: '\u200f%{number}. %{name}',
    guestEntry: '\u200f%{number}. %{name} (ضيف %{sponsorName})',
    standby: 'قائمة الانتظار:',
    need: {
      one: '🎾 ينقصنا لاعب واحد!',
      two: '🎾 ينقصنا لاعبان!',
      few: '🎾 ينقصنا %{count} لاعبين!',
      many: '🎾 ينقصنا %{count} لاعبًا!',
      other: '🎾 ينقصنا %{count} لاعب!',
    },
    estimate: '💰 نحو %{shareFils} للاعب',
    share: '💰 حصة اللاعب %{shareFils}',
    total: 'تكلفة الملاعب %{costFils}. تجد مبلغك بالتحديد في أربعة.',
    link: '🔗 افتح في أربعة:',
    invite: '🔗 جديد معنا؟ انضم أولًا:',
  },
};
