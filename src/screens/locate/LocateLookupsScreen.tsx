import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Banner, ListRow, QueryList, ScreenLayout } from '../../components/common';
import { useAccount } from '../../services/account';
import { useLocateLookups } from '../../services/locate';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

export function LocateLookupsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const audience = useAccount().user.role === 'student' ? 'student' : 'staff';
  const query = useLocateLookups();
  return (
    <ScreenLayout title={t('locate.lookups.title')}>
      <QueryList
        query={query}
        items={query.data}
        header={
          <Banner
            tone="blue"
            icon="shield-checkmark-outline"
            message={t(`locate.lookups.rules.${audience}`)}
          />
        }
        empty={{
          icon: 'eye-off',
          tone: 'blue',
          title: t('locate.lookups.empty'),
          message: t('locate.lookups.emptyMessage'),
        }}
        getKey={lookup => lookup.id}
        getSectionTitle={lookup => formatDay(lookup.at)}
        renderItem={({ viewerName, viewerRole, reason, at }) => (
          <ListRow
            leading={<Avatar name={viewerName} />}
            title={viewerName}
            subtitle={joinDetails(t(`common.roles.${viewerRole}`), t(`locate.reasons.${reason}`))}
            value={formatTime(at)}
          />
        )}
      />
    </ScreenLayout>
  );
}
