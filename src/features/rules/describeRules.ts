import type { Rules } from '@arba/domain';
import { normalizeRules } from '@arba/domain/base';
import type { IconName } from '@/components/ui';
import type { Translator } from '@/i18n';

interface RulesTopic {
  icon: IconName;
  title: string;
  sentences: string[];
}

function describeDropping({ t }: Translator, rules: Rules): string[] {
  if (rules.cutoffHours === 0) return [t('rules.summary.dropUntilStart')];
  const cutoff = t('rules.summary.dropUntilCutoff', { count: rules.cutoffHours });
  if (rules.noShowFeeFils === 0) return [cutoff, t('rules.summary.offerWithoutFee')];
  return [
    cutoff,
    t(rules.offerWaivesFee ? 'rules.summary.offerWaives' : 'rules.summary.offerPays'),
  ];
}

function describeLateFees({ t }: Translator, rules: Rules): string[] {
  if (rules.lateTiers.length === 0) return [t('rules.summary.noFee')];
  return normalizeRules(rules).lateTiers.map(({ afterMin, feeFils }) =>
    t('rules.summary.lateTier', { count: afterMin, feeFils }),
  );
}

export function describeRules(translator: Translator, rules: Rules): RulesTopic[] {
  const { t } = translator;
  const { noShowFeeFils, maxPerCourt, allowGuests } = rules;
  return [
    {
      icon: 'repeat',
      title: t('rules.topics.dropping'),
      sentences: describeDropping(translator, rules),
    },
    {
      icon: 'clock',
      title: t('rules.topics.late'),
      sentences: describeLateFees(translator, rules),
    },
    {
      icon: 'user-x',
      title: t('rules.topics.noShow'),
      sentences: [
        t(noShowFeeFils > 0 ? 'rules.summary.noShowFee' : 'rules.summary.noFee', { noShowFeeFils }),
      ],
    },
    { icon: 'pie-chart', title: t('rules.topics.cost'), sentences: [t('rules.summary.cost')] },
    {
      icon: 'users',
      title: t('rules.topics.places'),
      sentences: [
        t('rules.summary.perCourt', { count: maxPerCourt }),
        t(allowGuests ? 'rules.summary.guests' : 'rules.summary.noGuests'),
      ],
    },
  ];
}
