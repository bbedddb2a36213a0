import type { AuditEntry } from '@arba/domain';
import { formatPersonName, type Translator } from '@/i18n';

export function formatAuditName(
  translator: Translator,
  { names }: AuditEntry,
  id: string | null | undefined,
): string {
  return formatPersonName(translator, { displayName: names[id ?? ''] ?? '' });
}

/** One sentence that says who did what. */
export function describeAuditEntry(translator: Translator, entry: AuditEntry): string {
  const { t } = translator;
  const getName = (id: string | null | undefined): string => formatAuditName(translator, entry, id);
  const values = entry.after ?? entry.before ?? {};
  const { kind = 'share', playerId, amountFils = 0, outstandingFils = 0 } = values;
  return t(`audit.actions.${entry.action}`, {
    actor: entry.actorId ? getName(entry.actorId) : t('common.appName'),
    subject: getName(entry.subjectId),
    previousName: getName(entry.before?.userId),
    charge: t(`audit.charges.${kind}`, { name: getName(playerId) }),
    kind: t(`ledger.kinds.${kind}`),
    amountFils,
    outstandingFils,
  });
}

/** The reason that an admin gave for the payment or waiver that `entry` added. */
export function findAuditReason({ before, after }: AuditEntry): string | null | undefined {
  return after?.entries?.[before?.entries?.length ?? 0]?.reason;
}
