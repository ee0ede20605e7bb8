import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useListTime } from '../../utils/useListTime';
import { Badge, Card, Icon, Row, Text } from '../common';
import { AudienceBadge } from './audienceDisplay';

export type NoticeListItem = Schema<'ReceivedNotice'> | Schema<'SentNotice'>;

export function NoticeCard({ notice }: { notice: NoticeListItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  const formatListTime = useListTime();
  const isReceived = 'isRead' in notice;
  const isUnread = isReceived && !notice.isRead;
  const isWithdrawn = !isReceived && notice.withdrawnAt !== null;
  const byline = isReceived
    ? notice.author.name
    : !isWithdrawn &&
      t('notices.readBy', { readCount: notice.readCount, recipientCount: notice.recipientCount });

  return (
    <Card onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })} style={styles.card}>
      <Row gap="sm">
        {isUnread && <View role="img" aria-label={t('notices.unread')} style={styles.unreadDot} />}
        <Text variant={isUnread ? 'bodyStrong' : 'body'} numberOfLines={2}>
          {notice.title}
        </Text>
      </Row>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {notice.excerpt.replace(/\s+/g, ' ')}
      </Text>
      <Row gap="sm" wrap justify="space-between" style={styles.footer}>
        <Text variant="small" color="muted">
          {joinDetails(byline, formatListTime(notice.createdAt))}
        </Text>
        <Row gap="sm" wrap style={styles.badges}>
          {notice.attachmentCount > 0 && (
            <Row gap="none" aria-label={t('notices.attachmentCount', { count: notice.attachmentCount })}>
              <Icon name="attach" size={17} color="muted" />
              <Text variant="small" color="muted">
                {notice.attachmentCount}
              </Text>
            </Row>
          )}
          {isWithdrawn && <Badge tone="neutral" label={t('notices.withdrawn')} />}
          {notice.urgent && <Badge tone="red" label={t('notices.urgent')} />}
          <AudienceBadge audience={notice.audience} />
        </Row>
      </Row>
    </Card>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.xs },
    unreadDot: {
      width: 8,
      height: 8,
      borderRadius: radii.round,
      backgroundColor: palette.tones.blue.foreground,
    },
    badges: { maxWidth: '100%' },
    footer: { marginTop: spacing.xs },
  });
