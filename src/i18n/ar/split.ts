import type { split as source } from '@/i18n/en/split';
import type { Translation } from '@/i18n/types';

export const split: Translation<typeof source> = {
  title: 'تقسيم التكلفة',
  subtitle: '%{start} · %{clubName}',
  own: {
    owed: { label: 'عليك', caption: 'يُدفع إلى %{payee}' },
    claimed: { label: 'بانتظار تأكيد المشرف', caption: 'أبلغت بأنك دفعت إلى %{payee}' },
    refund: { label: 'يُعاد إليك', caption: 'من %{payee}' },
    paidAtDesk: { label: 'دُفع في الاستقبال', caption: 'سيسجّل أحد المشرفين التسوية' },
    balanced: { label: 'لم يبقَ عليك شيء', caption: 'ما دفعته يغطي التصحيح' },
    settled: { label: 'حسابك مسدَّد', caption: 'دُفع إلى %{payee}' },
    waived: { label: 'مُعفى', caption: 'لا شيء عليك' },
    free: { label: 'بلا رسوم', caption: 'لا شيء عليك' },
  },
  payeeHeadline: 'دفعت تكلفة الملعب',
  payeeCaption: 'يدفع لك الآخرون أنصبتهم',
  earlyReceipt: 'دفعت %{amountFils}. يظهر أي فرق بعد انتهاء الجلسة.',
  cancelledReceipt: 'اطلب من الاستقبال استرداد %{amountFils}.',
  provisional:
    'يُدفع إلى %{payee}. يُحسب التقسيم الدقيق عند انتهاء الجلسة، وتغطي رسوم التأخير والغياب التكلفة أولًا.',
  courtCost: 'تكلفة الملعب',
  cancelled: 'أُلغيت هذه الجلسة، فلا رسوم على أحد.',
  players: 'اللاعبون',
  stillOwed: 'المتبقي %{owedFils}',
  nothingOwed: 'لا مستحقات',
  working: 'طريقة الحساب',
  rules: 'قواعد هذه الجلسة',
  correct: 'تصحيح الحضور أو التكلفة',
  settleReceipts: {
    one: 'تسوية دفعة الاستقبال',
    two: 'تسوية دفعتَي الاستقبال',
    few: 'تسوية %{count} دفعات من الاستقبال',
    other: 'تسوية %{count} دفعة من الاستقبال',
  },
  receiptsSettled: 'تمت تسوية دفعات الاستقبال',
  payee: {
    title: 'لمن يُدفع',
    message: 'إذا دفع أحد الأعضاء تكلفة الملعب، يدفع له الآخرون وتُعدّ بنوده مسدَّدة.',
    label: 'يدفع اللاعبون إلى',
    otherMember: 'عضو لا يشارك في الجلسة',
    noOthers: 'جميع الأعضاء في القائمة.',
  },
};
