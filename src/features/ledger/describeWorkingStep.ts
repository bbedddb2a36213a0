import type { Person, WorkingStep } from '@arba/domain';
import { formatPersonName, type Translator } from '@/i18n';

export type NamedPerson = Pick<Person, 'id' | 'displayName'>;

/** Describes one step of a split. A line about someone who is not in `people` stays unnamed. */
export function describeWorkingStep(
  translator: Translator,
  step: WorkingStep,
  people: NamedPerson[],
): string {
  const { t } = translator;

  function getName(userId: string | null): string {
    const person = people.find(({ id }) => id === userId);
    return person ? formatPersonName(translator, person) : t('working.someone');
  }

  switch (step.step) {
    case 'lateFee':
    case 'noShowFee': {
      const { userId, ...params } = step;
      return t(`working.${step.step}`, { ...params, name: getName(userId) });
    }
    case 'feeReduced': {
      const { userId, ...params } = step;
      return t(`working.feeReduced.${step.kind}`, { ...params, name: getName(userId) });
    }
    case 'equalShare':
      return t('working.equalShare', { ...step, count: step.playerCount });
    case 'oddFils': {
      const sentence = t('working.oddFils', { count: step.count });
      const names = step.userIds.map(getName).join(t('common.listSeparator'));
      return names ? `${sentence} ${t('working.oddFilsPayers', { names })}` : sentence;
    }
    default:
      return t(`working.${step.step}`, step);
  }
}
