import {
  formatFils,
  formatGstDayAndTime,
  rulesSchema,
  toGstTime,
  type AuditEntry,
  type AuditValues,
  type Instant,
} from '@arba/domain';
import { describeRules } from '@/features/rules/describeRules';
import { formatDuration, type Translator } from '@/i18n';
import { formatAuditName } from './describeAuditEntry';

export interface AuditChange {
  label: string;
  before: string;
  after: string;
}

/** A label and its formatted value, which is undefined where the values lack that field. */
type FormattedField = [label: string, text: string | undefined];

function formatRulesFields(translator: Translator, values: AuditValues): FormattedField[] {
  const { data: rules } = rulesSchema.safeParse(values.rules ?? values);
  if (!rules) return [];
  return describeRules(translator, rules).map(({ title, sentences }) => [
    title,
    sentences.join(' '),
  ]);
}

function formatFields(
  translator: Translator,
  entry: AuditEntry,
  values: AuditValues,
): FormattedField[] {
  const { t, locale } = translator;
  const formatName = (id: string): string => formatAuditName(translator, entry, id);
  const formatInstant = (instant: Instant): string => formatGstDayAndTime(instant, locale);
  const formatOutstanding = (fils: number): string =>
    fils < 0 ? t('audit.toReturn', { amountFils: -fils }) : formatFils(fils);

  function formatField<Value>(
    value: Value | null | undefined,
    formatValue: (value: Value) => string,
    nullText = t('audit.none'),
  ): string | undefined {
    if (value === undefined) return undefined;
    return value === null ? nullText : formatValue(value);
  }

  return [
    [
      t('audit.fields.status'),
      formatField(values.status, (status) => t(`audit.statuses.${status}`)),
    ],
    [t('audit.fields.amount'), formatField(values.amountFils, formatFils)],
    [t('audit.fields.outstanding'), formatField(values.outstandingFils, formatOutstanding)],
    [t('audit.fields.player'), formatField(values.userId, formatName)],
    [t('audit.fields.arrival'), formatField(values.checkInAt, toGstTime)],
    [t('audit.fields.club'), formatField(values.clubId, formatName)],
    [t('audit.fields.start'), formatField(values.start, formatInstant)],
    [
      t('audit.fields.duration'),
      formatField(values.durationMin, (minutes) => formatDuration(translator, minutes)),
    ],
    [t('audit.fields.cutoff'), formatField(values.cutoff, formatInstant)],
    [t('audit.fields.opensAt'), formatField(values.opensAt, formatInstant)],
    [t('audit.fields.courts'), formatField(values.courts, String)],
    [
      t('audit.fields.courtNumbers'),
      formatField(values.courtNumbers, (numbers) => numbers.join(', ')),
    ],
    [t('split.courtCost'), formatField(values.courtCostFils, formatFils)],
    [t('audit.fields.payee'), formatField(values.payeeId, formatName, t('audit.desk'))],
    [t('audit.fields.name'), values.name],
    [t('audit.fields.owner'), formatField(values.ownerId, formatName)],
    [t('audit.fields.role'), formatField(values.role, (role) => t(`audit.roles.${role}`))],
    ...formatRulesFields(translator, values),
  ];
}

/** The formatted fields that differ between an entry's `before` and `after`. */
export function listAuditChanges(translator: Translator, entry: AuditEntry): AuditChange[] {
  if (!entry.before || !entry.after) return [];
  const previousFields = new Map(formatFields(translator, entry, entry.before));
  return formatFields(translator, entry, entry.after).flatMap(([label, after]) => {
    const before = previousFields.get(label);
    return before && after && before !== after ? [{ label, before, after }] : [];
  });
}
