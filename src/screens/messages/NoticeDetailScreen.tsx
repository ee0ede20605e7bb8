import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsScreenVisible } from '../../components/auth/useIsScreenVisible';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  Column,
  ConfirmSheet,
  QueryContent,
  Row,
  ScreenLayout,
  Text,
} from '../../components/common';
import { describeAudience } from '../../components/notices/audienceDisplay';
import { DeliveryCard } from '../../components/notices/DeliveryCard';
import { NoticeAttachments } from '../../components/notices/NoticeAttachments';
import { useNotice, useNoticeReadReceipt, useWithdrawNotice } from '../../services/notices';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

function NoticeArticle({ notice }: { notice: Schema<'Notice'> }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card style={styles.article}>
      {notice.urgent && (
        <Row>
          <Badge tone="red" label={t('notices.urgent')} />
        </Row>
      )}
      <Text role="heading" variant="figure" selectable>
        {notice.title}
      </Text>
      <Row>
        <Avatar name={notice.author.name} />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{notice.author.name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              formatDateTime(notice.createdAt),
              t('notices.sentTo', { audience: describeAudience(t, notice.audience) }),
            )}
          </Text>
        </Column>
      </Row>
      <Text selectable style={styles.body}>
        {notice.body}
      </Text>
    </Card>
  );
}

export function NoticeDetailScreen({ route }: StaticScreenProps<{ noticeId: string }>): ReactElement {
  const { noticeId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useNotice(noticeId);
  const withdrawNotice = useWithdrawNotice(noticeId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const isVisible = useIsScreenVisible();
  useNoticeReadReceipt(isVisible ? query.data : undefined);

  return (
    <ScreenLayout title={t('notices.notice')}>
      <QueryContent query={query}>
        {notice => (
          <>
            {notice.withdrawnAt && (
              <Banner
                tone="neutral"
                icon="eye-off-outline"
                message={t('notices.withdrawnBanner', { time: formatDateTime(notice.withdrawnAt) })}
              />
            )}
            {notice.delivery && <DeliveryCard noticeId={noticeId} delivery={notice.delivery} />}
            <NoticeArticle notice={notice} />
            <NoticeAttachments notice={notice} />
            {notice.canWithdraw && (
              <Button
                compact
                variant="destructive"
                label={t('notices.withdraw')}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </>
        )}
      </QueryContent>
      {isConfirming && (
        <ConfirmSheet
          title={t('notices.withdrawTitle')}
          message={t('notices.withdrawMessage')}
          confirmLabel={t('notices.withdraw')}
          isDestructive
          mutation={withdrawNotice}
          onConfirm={() => withdrawNotice.submit(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  article: { padding: spacing.lg },
  body: { lineHeight: 23 },
});
