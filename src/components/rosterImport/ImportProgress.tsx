import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, ProgressBar, StatusView, Text } from '../common';

export function ImportProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="people"
      tone="green"
      title={t('rosterImport.applying')}
      message={t('rosterImport.applyingMessage')}
    >
      <Column gap="sm" style={styles.progress}>
        <ProgressBar progress={progress} label={t('rosterImport.applying')} />
        <Text variant="captionStrong" color="muted" centered>
          {`${Math.round(progress * 100)}%`}
        </Text>
      </Column>
    </StatusView>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch', paddingHorizontal: spacing.xxl } });
