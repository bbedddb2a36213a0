import { formatMapPoint, getDirectionsPoint, type ClubSummary } from '@arba/domain';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui';
import { useServices } from '@/core/services';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

interface DirectionsButtonProps extends Pick<ButtonProps, 'variant' | 'grow'> {
  club: ClubSummary;
  entrancePin?: string;
}

/** Opens the maps app at the entrance pin or the club; with no point, it searches by name. */
export function DirectionsButton({
  club,
  entrancePin,
  ...button
}: DirectionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { showToast } = useToast();
  const point = getDirectionsPoint(club, entrancePin);
  const destination = point ? formatMapPoint(point).replace(' ', '') : club.name;

  function openDirections(): void {
    externalApps
      .openDirections(destination)
      .catch(() => showToast({ tone: 'danger', message: t('travel.noMapsApp') }));
  }
  return (
    <Button {...button} icon="navigation" label={t('travel.directions')} onPress={openDirections} />
  );
}
