import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometricSensor } from '../../services/biometrics';
import { Button, type ButtonProps } from '../common';

/** Named after the phone's sensor. Renders nothing without one. */
export function BiometricButton(props: Omit<ButtonProps, 'label' | 'icon'>): ReactElement | null {
  const { t } = useTranslation();
  const sensor = useBiometricSensor();
  if (!sensor) return null;
  return (
    <Button
      {...props}
      icon={sensor === 'faceId' ? 'scan' : 'finger-print'}
      label={t(`auth.useSensor.${sensor}`)}
    />
  );
}
