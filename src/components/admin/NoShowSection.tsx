import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoShowsOfUser, useWaiveNoShow } from '../../services/adminUsers';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, Button, ConfirmSheet, ErrorBanner, ListGroup, ListRow, SectionHeader } from '../common';

function WaiveSheet({ noShow, onClose }: { noShow: Schema<'NoShow'>; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const waiver = useWaiveNoShow(noShow.bookingId);
  return (
    <ConfirmSheet
      title={t('admin.noShows.waiveTitle')}
      message={t('admin.noShows.waiveMessage', {
        room: noShow.roomName,
        time: formatDateTime(noShow.startsAt),
      })}
      confirmLabel={t('admin.noShows.confirmWaive')}
      mutation={waiver}
      onConfirm={() => waiver.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function NoShowSection({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data, error } = useNoShowsOfUser(userId);
  const [selectedNoShow, setSelectedNoShow] = useState<Schema<'NoShow'> | null>(null);
  if (!data) return <ErrorBanner error={error} />;
  const { blockedUntil, periodDays } = data.summary;

  return (
    <>
      <SectionHeader title={t('admin.noShows.title')} />
      {blockedUntil && (
        <Banner
          tone="red"
          icon="ban-outline"
          message={t('admin.noShows.blocked', { time: formatDateTime(blockedUntil) })}
        />
      )}
      <ListGroup>
        {data.items.length === 0 && (
          <ListRow icon="checkmark-circle" tone="green" title={t('admin.noShows.none', { periodDays })} />
        )}
        {data.items.map(noShow => (
          <ListRow
            key={noShow.bookingId}
            icon="time"
            tone="red"
            title={noShow.roomName}
            subtitle={formatDateTime(noShow.startsAt)}
            action={
              <Button
                variant="link"
                label={t('admin.noShows.waive')}
                onPress={() => setSelectedNoShow(noShow)}
              />
            }
          />
        ))}
      </ListGroup>
      {selectedNoShow && <WaiveSheet noShow={selectedNoShow} onClose={() => setSelectedNoShow(null)} />}
    </>
  );
}
