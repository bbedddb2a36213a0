import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { COLUMN_WIDTH, RADIUS, SPACING, createStyles } from '@/theme';

export interface TabItem {
  routeName: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

export function TabBar({
  items,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { items: TabItem[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" gap="none" style={styles.tabs}>
        {items.map(({ routeName, label, icon, badgeCount = 0 }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'quiet';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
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
        })}
      </Row>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  tabs: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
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
