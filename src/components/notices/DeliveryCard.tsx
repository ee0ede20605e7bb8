import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemindUnreadRecipients } from '../../services/notices';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Button, Card, ErrorBanner, ProgressBar, Row, showToast, Text } from '../common';

/** The author's view of how many recipients have read a notice. */
export function DeliveryCard({
  noticeId,
  delivery,
}: {
  noticeId: string;
  delivery: Schema<'NoticeDelivery'>;
}): ReactElement {
  const { readCount, recipientCount, remindedAt, canRemind } = delivery;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const remindRecipients = useRemindUnreadRecipients(noticeId);
  const unreadCount = recipientCount - readCount;
  const summary = t('notices.readBy', { readCount, recipientCount });
  const sendReminder = (): void => {
    remindRecipients.submit(undefined, {
      onSuccess: result => showToast(t('notices.reminded', { count: result.recipientCount })),
    });
  };

  return (
    <Card>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="bodyStrong">{summary}</Text>
        {remindedAt && (
          <Text variant="small" color="muted">
            {t('notices.remindedAt', { time: formatDateTime(remindedAt) })}
          </Text>
        )}
      </Row>
      <ProgressBar progress={readCount / recipientCount} label={summary} />
      <ErrorBanner error={remindRecipients.error} />
      {unreadCount > 0 && (
        <Row gap="sm" align="stretch">
          <Button
            fill
            compact
            variant="secondary"
            label={t('notices.seeUnread')}
            onPress={() => navigation.navigate('UnreadRecipients', { noticeId })}
          />
          <Button
            fill
            compact
            label={t('notices.remind', { total: unreadCount })}
            disabled={!canRemind}
            isPending={remindRecipients.isPending}
            onPress={sendReminder}
          />
        </Row>
      )}
    </Card>
  );
}
