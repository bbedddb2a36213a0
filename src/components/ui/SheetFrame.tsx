import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { COLUMN_WIDTH, RADIUS, SPACING, createStyles } from '@/theme';
import { DirectionRoot } from './DirectionRoot';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Row } from './Layout';
import { Text } from './Text';
import { useReducedMotion } from './useReducedMotion';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetFrame({
  title,
  onClose,
  children,
  overlay,
  isCovered = false,
}: SheetProps & { overlay?: ReactNode; isCovered?: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // A phone hides a covered modal from screen readers by itself; a browser does not.
      aria-hidden={isCovered && Platform.OS === 'web'}
      animationType={animationType}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <DirectionRoot>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: insets.top + SPACING.lg }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <Text grow variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              <IconButton icon="x" label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
        {overlay}
      </DirectionRoot>
    </Modal>
  );
}

const useStyles = createStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopStartRadius: 24,
    borderTopEndRadius: 24,
    backgroundColor: palette.page,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
}));
