import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Icon, RemoteImage, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles } from '@/theme';
import { CourtMapViewer } from './CourtMapViewer';

/** A preview of the court map at `path`, which opens full screen. */
export function CourtMap({ path }: { path: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Banner tone="neutral" icon="image" message={t('guides.courtMap.failed')}>
        <Button
          isCompact
          variant="plain"
          label={t('common.retry')}
          onPress={() => setHasFailed(false)}
        />
      </Banner>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('guides.courtMap.open')}
        onPress={() => setIsOpen(true)}
        style={styles.preview}
      >
        <RemoteImage
          path={path}
          contentFit="contain"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.badge}>
          <Icon name="maximize-2" size={16} />
        </View>
      </Touchable>
      {isOpen && <CourtMapViewer path={path} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  preview: {
    aspectRatio: 3 / 2,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: palette.inset,
  },
  badge: {
    margin: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
