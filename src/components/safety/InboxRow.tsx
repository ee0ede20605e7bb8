import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNotificationText } from '../../services/push/content';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Column, IconTile, Text, Touchable } from '../common';
import { CATEGORY_APPEARANCE } from './categoryAppearance';

export function InboxRow({ item, onPress }: { item: Schema<'InboxItem'>; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles(buildStyles);
  const { title, body } = getNotificationText(item);
  const time = formatTime(item.createdAt);
  const isUnread = item.readAt === null;
  return (
    <Touchable
      aria-label={joinDetails(isUnread && t('notifications.unread'), title, body, time)}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile {...CATEGORY_APPEARANCE[item.category]} />
      <Column gap="none" fill>
        <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
        {!!body && (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {body}
          </Text>
        )}
      </Column>
      <Column gap="sm" align="flex-end" style={styles.time}>
        <Text variant="small" color="muted">
          {time}
        </Text>
        {isUnread && <View style={styles.unreadDot} />}
      </Column>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    time: { paddingTop: 3 },
    unreadDot: {
      width: 9,
      height: 9,
      borderRadius: radii.round,
      backgroundColor: palette.tones.blue.foreground,
    },
  });
