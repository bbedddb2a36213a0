import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui';

/** Fields side by side, or stacked where the screen is too narrow. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: 150 } });
