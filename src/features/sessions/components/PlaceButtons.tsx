import type { OfferAudience, PlayerAction, Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Text, type ButtonProps } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useCooldown } from '../hooks/useCooldown';
import { OfferSheet } from './OfferSheet';

const BUTTON_VARIANTS: Record<PlayerAction, ButtonProps['variant']> = {
  join: 'solid',
  joinStandby: 'solid',
  takeFreePlace: 'solid',
  acceptOffer: 'solid',
  checkIn: 'solid',
  drop: 'outlined',
  offer: 'outlined',
  widenOffer: 'solid',
  withdrawOffer: 'outlined',
};

export interface PlaceButtonsProps<Action extends PlayerAction = PlayerAction> {
  session: Session;
  actions: Action[];
  /** `audience` comes with `offer`, once the player has seen the fee and chosen. */
  onAction: (action: Action | 'offer', audience?: OfferAudience) => void;
  isBusy: boolean;
  disabledActions?: Action[];
  /** A short line before the buttons. */
  hint?: string | null;
  isCompact?: boolean;
}

/** The buttons for one place: the caller's own, or their guest's. */
export function PlaceButtons<Action extends PlayerAction>({
  session,
  actions,
  onAction,
  isBusy,
  disabledActions = [],
  hint,
  isCompact,
}: PlaceButtonsProps<Action>): ReactNode {
  const { t } = useTranslation();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  // "Drop out" replaces "Join" under the thumb at once, so a double tap would undo itself.
  const { isCoolingDown, startCooldown } = useCooldown();

  function performAction(action: Action | 'offer', audience?: OfferAudience): void {
    setIsOfferOpen(false);
    startCooldown();
    onAction(action, audience);
  }

  if (actions.length === 0 && !hint) return null;
  return (
    <Row wrap>
      {hint ? (
        <Text
          variant="caption"
          color="quiet"
          style={actions.length === 1 ? styles.cell : styles.line}
        >
          {hint}
        </Text>
      ) : null}
      {actions.map((action, index) => (
        <View key={index} style={styles.cell}>
          <Button
            isCompact={isCompact}
            variant={BUTTON_VARIANTS[action]}
            label={t(`sessions.actions.${action}`)}
            isBusy={isBusy && index === 0}
            disabled={isBusy || isCoolingDown || disabledActions.includes(action)}
            onPress={() => (action === 'offer' ? setIsOfferOpen(true) : performAction(action))}
          />
        </View>
      ))}
      {isOfferOpen && (
        <OfferSheet
          session={session}
          onOffer={(audience) => performAction('offer', audience)}
          onClose={() => setIsOfferOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: 120 },
  line: { width: '100%' },
});
