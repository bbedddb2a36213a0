import type { rules as source } from '@/i18n/en/rules';
import type { Translation } from '@/i18n/types';

export const rules: Translation<typeof source> = {
  title: 'القواعد',
  templates: { relaxed: 'مرنة', standard: 'معتدلة', strict: 'صارمة' },
  templateLine:
    'مهلة الانسحاب قبل البدء بـ%{cutoffHours} س. رسم الغياب %{noShowFeeFils}. رسوم التأخير من الدقيقة %{afterMin}.',
  templateLineNoLateFee:
    'مهلة الانسحاب قبل البدء بـ%{cutoffHours} س. رسم الغياب %{noShowFeeFils}. لا رسوم تأخير.',
  topics: {
    dropping: 'الانسحاب',
    late: 'التأخير',
    noShow: 'الغياب',
    cost: 'تكلفة الملعب',
    places: 'الأماكن',
  },
  summary: {
    dropUntilStart: 'مجاني حتى بدء الجلسة.',
    dropUntilCutoff: {
      one: 'مجاني حتى ساعة قبل البدء.',
      two: 'مجاني حتى ساعتين قبل البدء.',
      few: 'مجاني حتى %{count} ساعات قبل البدء.',
      other: 'مجاني حتى %{count} ساعة قبل البدء.',
    },
    offerWaives: 'بعدها اعرض مكانك، فإن أخذه غيرك فلا شيء عليك.',
    offerPays: 'بعدها اعرض مكانك، وتدفع رسم الغياب حتى لو أخذه غيرك.',
    offerWithoutFee: 'بعدها اعرض مكانك ليأخذه غيرك.',
    lateTier: {
      one: 'دقيقة أو أكثر: %{feeFils}',
      two: 'دقيقتان أو أكثر: %{feeFils}',
      few: '%{count} دقائق أو أكثر: %{feeFils}',
      other: '%{count} دقيقة أو أكثر: %{feeFils}',
    },
    noFee: 'بلا رسوم.',
    noShowFee: 'الرسم %{noShowFeeFils}، ويسري أيضًا إن لم يأخذ أحد مكانك المعروض.',
    cost: 'تُغطّى من الرسوم أولًا، ويتقاسم من لعبوا الباقي بالتساوي.',
    perCourt: {
      two: 'لاعبان لكل ملعب، ثم قائمة الانتظار.',
      other: '%{count} لاعبين لكل ملعب، ثم قائمة الانتظار.',
    },
    guests: 'يمكنك إحضار ضيف، وتدفع عنه.',
    noGuests: 'لا يُسمح بالضيوف.',
  },
  editor: {
    title: 'تعديل القواعد',
    template: 'ابدأ من قالب',
    maxPerCourt: 'عدد اللاعبين في الملعب',
    allowGuests: 'السماح بالضيوف',
    allowGuestsHint: 'يشغل الضيف مكانًا، ويدفع عنه العضو الذي أحضره.',
    cutoffHours: 'مهلة الانسحاب (ساعات قبل البدء)',
    cutoffHoursHint: 'الانسحاب مجاني حتى ذلك الوقت.',
    noShowFee: 'رسم الغياب (درهم)',
    offerWaivesFee: 'لا رسم إن أُخذ المكان',
    offerWaivesFeeHint: 'لمن ينسحب بعد المهلة ويحلّ غيره محلّه.',
    tier: 'رسم التأخير %{number}',
    tierMinutes: 'دقائق التأخير',
    tierFee: 'الرسم (درهم)',
    tiersHint: 'تُطبَّق أعلى شريحة يبلغها اللاعب فقط.',
    tiersLimit: 'الحد الأقصى لشرائح التأخير %{limit}.',
    addTier: 'إضافة رسم تأخير',
    removeTier: 'حذف رسم التأخير %{number}',
    save: 'حفظ القواعد',
    saved: 'حُفظت القواعد',
  },
  apply: {
    title: {
      one: 'تطبيقها على الجلسة المفتوحة أيضًا؟',
      two: 'تطبيقها على الجلستين المفتوحتين أيضًا؟',
      few: 'تطبيقها على %{count} جلسات مفتوحة أيضًا؟',
      other: 'تطبيقها على %{count} جلسة مفتوحة أيضًا؟',
    },
    message:
      'تسري هذه القواعد على الجلسات الجديدة، ويمكن تطبيقها على الجلسات التي لم تنتهِ مهلتها. إن قلّت الأماكن انتقل آخر المنضمّين إلى قائمة الانتظار.',
    confirm: 'تطبيق على الجلسات المفتوحة',
    cancel: 'الجلسات الجديدة فقط',
  },
  example: {
    title: 'مثال محسوب',
    intro: 'ملعب واحد بتكلفة %{costFils} وفق هذه القواعد.',
    invalid: 'أكمل القواعد أعلاه لترى المثال.',
    names: { '1': 'أمل', '2': 'بدر', '3': 'جنى', '4': 'داود', '5': 'إيمان', '6': 'فارس' },
    onTime: 'في الموعد',
    late: {
      one: 'تأخير دقيقة',
      two: 'تأخير دقيقتين',
      few: 'تأخير %{count} دقائق',
      other: 'تأخير %{count} دقيقة',
    },
    noShow: 'غياب',
  },
};
