import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../theme';
import { Button, Icon, IconButton, ListRow } from '../common';
import type { PositionState } from './usePosition';

export function LocationRow({
  status,
  onRetry,
}: {
  status: PositionState['status'];
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  const { links } = useDevice();
  const subtitle = t(`health.locationHints.${status}`);

  if (status === 'located') {
    const checkMark = <Icon name="checkmark-circle" size={22} color="green" />;
    return (
      <ListRow
        icon="location"
        tone="blue"
        title={t('health.locationAttached')}
        subtitle={subtitle}
        trailing={checkMark}
      />
    );
  }
  if (status === 'locating') {
    const spinner = <ActivityIndicator color={palette.mutedText} />;
    return (
      <ListRow
        icon="location"
        tone="blue"
        title={t('health.locating')}
        subtitle={subtitle}
        trailing={spinner}
      />
    );
  }
  const action =
    status === 'denied' ? (
      <Button
        variant="link"
        label={t('health.settings')}
        accessibilityLabel={t('common.openSettings')}
        onPress={links.openSettings}
      />
    ) : (
      <IconButton icon="refresh" color="blue" label={t('common.tryAgain')} onPress={onRetry} />
    );
  return (
    <ListRow icon="location-outline" title={t('health.noLocation')} subtitle={subtitle} action={action} />
  );
}
