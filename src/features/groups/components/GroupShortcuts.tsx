import type { Group } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { MIN_TARGET_SIZE, RADIUS, SPACING, createStyles } from '@/theme';

const SHORTCUTS = [
  { segment: 'invites', icon: 'user-plus', isAdminOnly: true },
  { segment: 'members', icon: 'users', isAdminOnly: false },
  { segment: 'ledger', icon: 'book-open', isAdminOnly: true },
  { segment: 'rules', icon: 'file-text', isAdminOnly: false },
  { segment: 'series', icon: 'repeat', isAdminOnly: false },
  { segment: 'guides', icon: 'map', isAdminOnly: false },
  { segment: 'announcements', icon: 'volume-2', isAdminOnly: false },
  { segment: 'audit', icon: 'list', isAdminOnly: true },
] as const;

/** The group's other screens. */
export function GroupShortcuts({ group }: { group: Group }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useRouter();
  const shortcuts = SHORTCUTS.filter(({ isAdminOnly }) => !isAdminOnly || group.role === 'admin');
  return (
    <Row wrap>
      {shortcuts.map(({ segment, icon }) => (
        <Touchable
          key={segment}
          onPress={() => router.push(`/groups/${group.id}/${segment}`)}
          style={styles.shortcut}
        >
          <Icon name={icon} color="accent" size={16} />
          <Text variant="label">{t(`groups.shortcuts.${segment}`)}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  shortcut: {
    minHeight: MIN_TARGET_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
