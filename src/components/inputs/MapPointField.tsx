import { formatMapPoint, parseMapPoint } from '@arba/domain';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { TextField, type TextFieldProps } from './TextField';

/** For coordinates or a maps link; its hint confirms the point. Validate with `mapPointTextSchema`. */
export function MapPointField({ hint, ...props }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const point = parseMapPoint(props.value);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      hint={
        point.ok
          ? t('travel.mapPointFound', { point: formatMapPoint(point.value) })
          : (hint ?? t('travel.mapPointHint'))
      }
      {...props}
    />
  );
}
