import type { AuditEntry } from '@arba/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Column, Icon, Row, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatPastInstant, useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles } from '@/theme';
import { describeAuditEntry, findAuditReason } from '../describeAuditEntry';
import { listAuditChanges, type AuditChange } from '../listAuditChanges';

function ChangeLine({ label, before, after }: AuditChange): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      gap="none"
      role="listitem"
      aria-label={t('audit.change', { label, before, after })}
    >
      <Text variant="micro" color="quiet">
        {label}
      </Text>
      <Row wrap gap="xs">
        <Text variant="caption" color="quiet">
          {before}
        </Text>
        <Icon name="arrow-right" color="quiet" size={13} />
        <Text variant="label">{after}</Text>
      </Row>
    </Column>
  );
}

interface AuditEntryCardProps {
  entry: AuditEntry;
  /** Names the entry's session, for a list that covers several. */
  showsSession: boolean;
}

export function AuditEntryCard({ entry, showsSession }: AuditEntryCardProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  const { t } = translator;
  const time = formatPastInstant(translator, entry.at, useNow());
  const startAt = showsSession && entry.sessionStart;
  const changes = listAuditChanges(translator, entry);
  const reason = findAuditReason(entry);
  return (
    <Card>
      <Row align="flex-start">
        {entry.actor ? (
          <Avatar person={entry.actor} size={28} />
        ) : (
          <View style={styles.clock}>
            <Icon name="clock" color="quiet" size={16} />
          </View>
        )}
        <Column grow gap="none">
          <Text variant="micro" color="quiet">
            {time}
          </Text>
          <Text>{describeAuditEntry(translator, entry)}</Text>
          {reason ? <Text color="quiet">{t('audit.reason', { reason })}</Text> : null}
          {startAt ? (
            <Text variant="caption" color="quiet">
              {t('audit.session', { startAt })}
            </Text>
          ) : null}
        </Column>
      </Row>
      {changes.length > 0 && (
        <Column role="list" style={styles.changes}>
          {changes.map((change) => (
            <ChangeLine key={change.label} {...change} />
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  clock: { padding: 6, borderRadius: RADIUS.small, backgroundColor: palette.inset },
  changes: {
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.inset,
  },
}));
