import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../services/account';
import { Button, Column, GradientCard, Icon, Row, Text, type ButtonProps } from '../common';

/** Dials the school's emergency number. Without one, it says to call the emergency services. */
export function EmergencyCallButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const phone = useAccount().school.emergencyPhone;
  const [hasFailed, setHasFailed] = useState(false);
  const color = variant === 'inverse' ? 'inverse' : 'muted';
  if (!phone) {
    return (
      <Text variant="captionStrong" color={color} centered>
        {t('safety.call.noNumber')}
      </Text>
    );
  }
  const callPhone = async (): Promise<void> =>
    setHasFailed((await links.callPhone(phone)).status === 'failed');
  return (
    <Column gap="sm">
      <Button variant={variant} icon="call" label={t('safety.call.button', { phone })} onPress={callPhone} />
      {hasFailed && (
        <Text role="alert" variant="captionStrong" color={color} centered>
          {t('safety.call.failed', { phone })}
        </Text>
      )}
    </Column>
  );
}

/** Leads a screen when the app alone may not reach anybody. */
export function EmergencyCallCard({ reason }: { reason: 'offline' | 'failed' | 'unseen' }): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientCard gradient="alert">
      <Column role="alert" gap="lg">
        <Column gap="xs">
          <Row gap="sm">
            <Icon name="warning" size={16} color="inverse" />
            <Text variant="captionStrong" color="inverse">
              {t(`safety.call.reasons.${reason}`)}
            </Text>
          </Row>
          <Text role="heading" variant="title" color="inverse">
            {t('safety.call.title')}
          </Text>
        </Column>
        <EmergencyCallButton variant="inverse" />
      </Column>
    </GradientCard>
  );
}
