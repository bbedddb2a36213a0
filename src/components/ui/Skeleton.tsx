import { createRange } from '@arba/domain/base';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { RADIUS, createStyles } from '@/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

export type SkeletonShape = 'rows' | 'courts';

/** A placeholder for loading content, in that content's shape. */
export function Skeleton({ shape = 'rows' }: { shape?: SkeletonShape }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {createRange(1, shape === 'rows' ? 4 : 2).map((index) => (
        <Card key={index} gap="md">
          <Row gap="md">
            {shape === 'rows' && <View style={[styles.block, styles.avatar]} />}
            <Column grow>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
          {shape === 'courts' && <View style={[styles.block, styles.court]} />}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  block: { borderRadius: RADIUS.small, backgroundColor: palette.border },
  avatar: { width: 36, height: 36 },
  title: { width: '60%', height: 16 },
  subtitle: { width: '35%', height: 12 },
  court: { height: 96 },
}));
