import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { useEndRollCall, useRollCallReport } from '../../services/rollCalls';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import {
  Banner,
  Button,
  ConfirmSheet,
  getVisibleData,
  QueryFallback,
  ScreenContent,
  ScreenLayout,
  SegmentedControl,
} from '../common';
import { ExportButton } from '../files/ExportButton';
import { RollCallHeader } from './RollCallHeader';
import { ClassList, StudentList } from './RollCallLists';
import { TotalsCard } from './RollCallTotals';

type Tab = 'classes' | 'students';

function EndSheet({ report, onClose }: { report: Schema<'RollCallReport'>; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const endRollCall = useEndRollCall(report.id);
  const { unaccounted, needsHelp } = report.totals;
  return (
    <ConfirmSheet
      title={t('safety.rollCall.endTitle')}
      message={t('safety.rollCall.endMessage')}
      confirmLabel={t('safety.rollCall.end')}
      isDestructive
      mutation={endRollCall}
      onConfirm={() => endRollCall.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      {unaccounted + needsHelp > 0 && (
        <Banner
          tone="amber"
          icon="warning-outline"
          message={t('safety.rollCall.endWarning', { unaccounted, needsHelp })}
        />
      )}
    </ConfirmSheet>
  );
}

export function StaffRollCall({ rollCallId }: { rollCallId: string }): ReactElement {
  const { t } = useTranslation();
  const { getSchoolDate } = useFormatters();
  const { role } = useAccount().user;
  const reportQuery = useRollCallReport(rollCallId);
  const report = getVisibleData(reportQuery);
  const [tab, setTab] = useState<Tab>(role === 'admin' ? 'classes' : 'students');
  const [className, setClassName] = useState<string>();
  const [isEnding, setIsEnding] = useState(false);

  if (!report) {
    return (
      <ScreenLayout title={t('safety.rollCall.title')}>
        <ScreenContent>
          <QueryFallback query={reportQuery} skeleton="detail" />
        </ScreenContent>
      </ScreenLayout>
    );
  }

  const showClass = (selectedClassName: string | null): void => {
    setClassName(selectedClassName ?? undefined);
    setTab('students');
  };
  const header = (
    <>
      <RollCallHeader rollCall={report} />
      <TotalsCard totals={report.totals} />
      <SegmentedControl<Tab>
        value={tab}
        onChange={setTab}
        options={[
          { value: 'classes', label: t('safety.rollCall.byClass') },
          { value: 'students', label: t('safety.rollCall.students') },
        ]}
      />
    </>
  );
  const listProps = { report, reportQuery, header };

  return (
    <ScreenLayout
      title={t('safety.rollCall.title')}
      actions={
        report.endedAt && (
          <ExportButton
            path={`/roll-calls/${rollCallId}/export`}
            baseName={`${t('safety.rollCall.title')} ${getSchoolDate(report.startedAt)}`}
          />
        )
      }
      footer={
        report.canEnd && (
          <Button variant="destructive" label={t('safety.rollCall.end')} onPress={() => setIsEnding(true)} />
        )
      }
    >
      {tab === 'classes' ? (
        <ClassList {...listProps} onSelect={showClass} />
      ) : (
        <StudentList {...listProps} className={className} onClearClass={() => setClassName(undefined)} />
      )}
      {isEnding && <EndSheet report={report} onClose={() => setIsEnding(false)} />}
    </ScreenLayout>
  );
}
