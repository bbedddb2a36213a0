import {
  countMissingPlayers,
  getLineupPlayers,
  getPlaceHolders,
  getPresentPlayers,
  type Draw,
  type Session,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { SwitchField } from '@/components/inputs';
import { Banner, Button, Column, Row, Sheet, Text } from '@/components/ui';
import { formatPersonName, useTranslation } from '@/i18n';

interface PresenceSheetProps {
  session: Session;
  /** The existing round 2, whose players are preselected instead of those who checked in. */
  reshuffle: Draw | undefined;
  isBusy: boolean;
  onConfirm: (userIds: string[]) => void;
  onClose: () => void;
}

export function PresenceSheet({
  session,
  reshuffle,
  isBusy,
  onConfirm,
  onClose,
}: PresenceSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const holders = getPlaceHolders(session);
  const holderIds = holders.map(({ userId }) => userId);
  const defaultIds = reshuffle
    ? getLineupPlayers(reshuffle)
    : getPresentPlayers(session).map(({ userId }) => userId);
  const presentIds = holderIds.filter((userId) => overrides[userId] ?? defaultIds.includes(userId));
  const missingCount = countMissingPlayers(presentIds.length, session.rules.maxPerCourt);

  return (
    <Sheet title={t('draws.presence.title')} onClose={onClose}>
      <Row>
        <Text grow color="quiet">
          {t('draws.presence.message')}
        </Text>
        <Button
          isCompact
          variant="outlined"
          label={t('draws.presence.selectAll')}
          onPress={() =>
            setOverrides(Object.fromEntries(holderIds.map((userId) => [userId, true])))
          }
        />
      </Row>
      <Column gap="none">
        {holders.map(({ userId, user, isCheckedIn }) => (
          <SwitchField
            key={userId}
            label={formatPersonName(translator, user)}
            hint={isCheckedIn ? undefined : t('draws.presence.notCheckedIn')}
            value={presentIds.includes(userId)}
            onChange={(isPresent) => setOverrides({ ...overrides, [userId]: isPresent })}
          />
        ))}
      </Column>
      {missingCount > 0 ? (
        <Banner tone="warning" message={t('errors.too_few_players', { count: missingCount })} />
      ) : (
        <Button
          label={t('draws.presence.confirm', { count: presentIds.length })}
          isBusy={isBusy}
          onPress={() => onConfirm(presentIds)}
        />
      )}
    </Sheet>
  );
}
