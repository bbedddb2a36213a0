import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { COLUMN_WIDTH, RADIUS, SPACING, createStyles } from '@/theme';
import { IconButton } from './IconButton';
import { FocusKeepingScrollView, KeyboardAvoidingView } from './keyboard';
import { Row } from './Layout';
import { SheetContainer, type SheetContainerProps } from './SheetContainer';
import { Text } from './Text';

export function SheetFrame({
  title,
  onClose,
  children,
  overlay,
  isCovered,
}: SheetContainerProps & { overlay?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <SheetContainer title={title} onClose={onClose} isCovered={isCovered}>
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
          <FocusKeepingScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </FocusKeepingScrollView>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </SheetContainer>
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
