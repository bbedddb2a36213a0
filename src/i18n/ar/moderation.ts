import type { moderation as source } from '@/i18n/en/moderation';
import type { Translation } from '@/i18n/types';

export const moderation: Translation<typeof source> = {
  reportOrBlock: 'إبلاغ أو حظر',
  reportPerson: 'الإبلاغ عن هذا الشخص',
  reportMessage: 'الإبلاغ عن هذه الرسالة',
  reportHint: 'سينظر القائمون على أربعة في الأمر.',
  reportPrivacy: 'يصل البلاغ إلى القائمين على أربعة، ولن يظهر لدى %{name}.',
  reason: 'ما المشكلة؟',
  reasons: {
    abuse: 'إساءة أو مضايقة',
    spam: 'رسائل مزعجة أو احتيال',
    profile: 'اسم مسيء أو صورة مسيئة',
    unlisted: 'أمر آخر',
  },
  note: 'هل لديك ما تضيفه؟ (اختياري)',
  sendReport: 'أرسل البلاغ',
  reportSent: 'أُرسل البلاغ. شكرًا لك.',
  block: 'حظر هذا الشخص',
  blockHint: 'لن ترى رسائله ولن تصلك دعواته إلى المباريات. لن نخبره بذلك.',
  blocked: 'تم حظر %{name}.',
  unblock: 'إلغاء الحظر',
  unblocked: 'أُلغي حظر %{name}.',
  unblockPerson: 'إلغاء حظر %{name}',
  blockedPeople: 'المحظورون',
  nobodyBlockedTitle: 'لم تحظر أحدًا',
  nobodyBlockedMessage: 'يمكنك حظر شخص من قائمة أعضاء المجموعة أو من رسالته في المحادثة.',
};
