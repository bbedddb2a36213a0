import type { Invite } from '@arba/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useShare } from '@/hooks/useShare';
import { useTranslation } from '@/i18n';
import { PALETTES, RADIUS, SPACING } from '@/theme';
import type { InviteTarget } from '../inviteTargets';

const QR_CODE_SIZE = 168;

/** Scanners expect dark modules on a light background, so every look draws the code in Daylight. */
const QR_PALETTE = PALETTES[2];

interface InviteShareCardProps {
  invite: Invite;
  targetType: InviteTarget['type'];
}

export function InviteShareCard({
  invite: { code, url },
  targetType,
}: InviteShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { shareText, copyText } = useShare();
  // The link has a line of its own, so that no direction mark becomes part of it in a chat.
  const message = `${t(`invites.shareMessage.${targetType}`)}\n${url}`;
  return (
    <Card gap="md">
      <View accessible role="img" aria-label={t('invites.qrCode')} style={styles.qrCode}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          color={QR_PALETTE.text}
          backgroundColor={QR_PALETTE.card}
        />
      </View>
      <Column gap="none">
        <Text selectable variant="title" align="center">
          {code}
        </Text>
        <Text selectable variant="caption" color="quiet" align="center">
          {url}
        </Text>
      </Column>
      <Row wrap>
        <Button grow icon="share-2" label={t('invites.share')} onPress={() => shareText(message)} />
        <Button
          grow
          variant="outlined"
          icon="copy"
          label={t('invites.copy')}
          onPress={() => copyText(url)}
        />
      </Row>
      <Text variant="caption" color="quiet" align="center">
        {t(`invites.purpose.${targetType}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: QR_PALETTE.card,
  },
});
