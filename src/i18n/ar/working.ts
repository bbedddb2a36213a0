import type { working as source } from '@/i18n/en/working';
import type { Translation } from '@/i18n/types';

export const working: Translation<typeof source> = {
  someone: 'أحد اللاعبين',
  cost: 'تكلفة الملعب %{costFils}.',
  lateFee: 'تأخير %{name}: %{minutesLate} د. الرسم ابتداءً من %{afterMin} د هو %{feeFils}.',
  noShowFee: 'غياب %{name}: رسم الغياب %{feeFils}.',
  feesCapped:
    'مجموع الرسوم %{feesFils} يتجاوز التكلفة، فيُخفَّض إلى %{costFils}: أدنى رسم تأخير أولًا، ورسوم الغياب أخيرًا.',
  feeReduced: {
    late: 'يُخفَّض رسم تأخير %{name} من %{fromFils} إلى %{toFils}.',
    noShow: 'يُخفَّض رسم غياب %{name} من %{fromFils} إلى %{toFils}.',
  },
  remainder: 'تغطي الرسوم %{feesFils} أولًا، فيتبقى %{remainderFils}.',
  equalShare: {
    one: 'يدفع اللاعب الوحيد الذي حضر %{shareFils}.',
    two: 'يُقسم %{remainderFils} على لاعبَين، فيكون نصيب كل منهما %{shareFils}.',
    few: 'يُقسم %{remainderFils} على %{count} لاعبين، فيكون نصيب كل منهم %{shareFils}.',
    many: 'يُقسم %{remainderFils} على %{count} لاعبًا، فيكون نصيب كل منهم %{shareFils}.',
    other: 'يُقسم %{remainderFils} على %{count} لاعب، فيكون نصيب كل منهم %{shareFils}.',
  },
  oddFils: {
    one: 'يتبقى فلس واحد، فيدفعه لاعب واحد.',
    two: 'يتبقى فلسان، فيدفع لاعبان فلسًا إضافيًا.',
    few: 'تتبقى %{count} فلوس، فيدفع %{count} لاعبين فلسًا إضافيًا.',
    many: 'يتبقى %{count} فلسًا، فيدفع %{count} لاعبًا فلسًا إضافيًا.',
    other: 'يتبقى %{count} فلس، فيدفع %{count} لاعب فلسًا إضافيًا.',
  },
  oddFilsPayers: 'ينطبق ذلك على %{names}.',
  uncovered: 'لم يحضر أحد، فبقي %{uncoveredFils} دون تغطية.',
};
