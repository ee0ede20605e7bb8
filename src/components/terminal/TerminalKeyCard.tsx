import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { Schema } from '../../types/api';
import { Banner, Card, Column, Text } from '../common';

/** The three settings that a hardware terminal needs. */
export function TerminalKeyCard({
  credentials,
}: {
  credentials: Schema<'TerminalCredentials'>;
}): ReactElement {
  const { t } = useTranslation();
  const settings = [
    { label: t('terminals.key.server'), value: useDevice().apiUrl },
    { label: t('terminals.key.id'), value: credentials.terminalId },
    { label: t('terminals.key.key'), value: credentials.key },
  ];
  return (
    <>
      <Banner tone="amber" icon="eye-off-outline" message={t('terminals.key.shownOnce')} />
      <Card>
        {settings.map(({ label, value }) => (
          <Column key={label} gap="xs">
            <Text variant="sectionLabel" color="muted">
              {label}
            </Text>
            <Text selectable variant="caption" style={styles.value}>
              {value}
            </Text>
          </Column>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
