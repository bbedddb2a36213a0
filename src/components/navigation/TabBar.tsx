import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { COLUMN_WIDTH, RADIUS, SPACING, createStyles } from '@/theme';

export interface TabItem {
  routeName: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

type TabBarProps = BottomTabBarProps & { items: TabItem[] };

function TabButtons({
  items,
  state,
  navigation,
  grow,
}: TabBarProps & { grow?: boolean }): ReactNode {
  const styles = useStyles();
  return items.map(({ routeName, label, icon, badgeCount = 0 }) => {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'accent' : 'quiet';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={[styles.tab, grow && styles.grow]}
      >
        <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
          <Icon name={icon} color={color} />
        </View>
        <Text variant="micro" color={color} numberOfLines={1}>
          {label}
        </Text>
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="micro" color="onAccent" align="center">
              {badgeCount > 99 ? '99+' : badgeCount}
            </Text>
          </View>
        )}
      </Touchable>
    );
  });
}

export function TabBar(props: TabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: props.insets.bottom }]}>
      <Row role="tablist" gap="none" style={styles.tabs}>
        <TabButtons {...props} grow />
      </Row>
    </View>
  );
}

/** The same tabs, down the side of a tablet. */
export function TabRail(props: TabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: props.insets.top + SPACING.md }]}>
      <Column role="tablist" gap="md">
        <TabButtons {...props} />
      </Column>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  tabs: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  rail: {
    width: 84,
    borderEndWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  grow: { flex: 1 },
  tab: { minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconFrame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  selectedIconFrame: { backgroundColor: palette.tones.accent.fill },
  badge: {
    position: 'absolute',
    top: 2,
    start: '54%',
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
