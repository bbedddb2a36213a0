import type { drawErrors as source } from '@/i18n/en/errors/draws';
import type { Translation } from '@/i18n/types';

export const drawErrors: Translation<typeof source> = {
  swap_invalid: 'اختر لاعبَين مختلفَين من القرعة.',
  too_few_players: {
    one: 'تحتاج القرعة إلى لاعب آخر.',
    two: 'تحتاج القرعة إلى لاعبَين آخرَين.',
    few: 'تحتاج القرعة إلى %{count} لاعبين آخرين.',
    many: 'تحتاج القرعة إلى %{count} لاعبًا آخر.',
    other: 'تحتاج القرعة إلى %{count} لاعب آخر.',
  },
  first_round_missing: 'أجرِ قرعة الجولة الأولى أولًا.',
  draw_outdated: 'تغيّرت القرعة للتو، فلم يُبدَّل أحد. راجعها وحاول مجددًا.',
  no_swap_to_undo: 'لا يوجد تبديل للتراجع عنه.',
};
