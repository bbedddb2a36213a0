import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DirectionRoot, IconButton, RemoteImage, Row } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING, createStyles } from '@/theme';
import { useZoom } from '../hooks/useZoom';

interface CourtMapViewerProps {
  path: string;
  onClose: () => void;
}

export function CourtMapViewer({ path, onClose }: CourtMapViewerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gesture, zoomStyle, zoomBy } = useZoom();
  const title = t('guides.courtMap.title');
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <DirectionRoot>
        <GestureHandlerRootView style={styles.page}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.fill}>
              <Animated.View style={[styles.fill, zoomStyle]}>
                <RemoteImage path={path} label={title} contentFit="contain" style={styles.fill} />
              </Animated.View>
            </View>
          </GestureDetector>
          <Row gap="md" style={[styles.controls, { bottom: insets.bottom + SPACING.lg }]}>
            <IconButton
              icon="zoom-out"
              label={t('guides.courtMap.zoomOut')}
              onPress={() => zoomBy(1 / 2)}
            />
            <IconButton
              icon="zoom-in"
              label={t('guides.courtMap.zoomIn')}
              onPress={() => zoomBy(2)}
            />
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
        </GestureHandlerRootView>
      </DirectionRoot>
    </Modal>
  );
}

const useStyles = createStyles((palette) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: palette.inset },
  fill: { flex: 1 },
  controls: { position: 'absolute', alignSelf: 'center' },
}));
