import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../services/api/errors';
import type { ApiMutation } from '../../services/query/useApiMutation';
import {
  usePreviewEntries,
  useRepeatPreview,
  type PreviewGroup,
  type RosterImport,
} from '../../services/rosterImport';
import {
  Button,
  Chip,
  Column,
  ConfirmSheet,
  ErrorBanner,
  HorizontalStrip,
  QueryList,
  ScreenLayout,
} from '../common';
import { formatCount } from '../../utils/numbers';
import { PreviewSummary } from './PreviewSummary';
import { PreviewUserRow, RowErrorRow } from './PreviewRows';

const GROUPS: PreviewGroup[] = ['errors', 'added', 'changed', 'removedFromClass', 'unchanged'];

interface ImportPreviewProps {
  rosterImport: RosterImport;
  application: ApiMutation<void, RosterImport>;
}

function PreviewActions({ rosterImport, application }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const repetition = useRepeatPreview(rosterImport.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { removedFromClass } = rosterImport.summary;

  const repeatPreview = (): void => {
    repetition.submit(undefined, {
      onSuccess: ({ id }) =>
        navigation.dispatch(StackActions.replace('RosterImportDetail', { importId: id })),
    });
  };
  const applyImport = (): void => {
    setIsConfirming(false);
    application.submit();
  };

  if (!rosterImport.canApply) {
    return (
      <Button variant="secondary" label={t('rosterImport.chooseAnotherFile')} onPress={navigation.goBack} />
    );
  }
  return (
    <Column gap="sm">
      <ErrorBanner error={repetition.error ?? application.error} />
      {getErrorCode(application.error) === 'ROSTER_PREVIEW_STALE' ? (
        <Button
          icon="refresh"
          label={t('rosterImport.previewAgain')}
          isPending={repetition.isPending}
          onPress={repeatPreview}
        />
      ) : (
        <Button
          icon="checkmark"
          label={t('rosterImport.apply')}
          onPress={removedFromClass > 0 ? () => setIsConfirming(true) : applyImport}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('rosterImport.confirmRemoval', {
            count: removedFromClass,
            total: formatCount(removedFromClass),
          })}
          message={t('rosterImport.confirmRemovalMessage')}
          confirmLabel={t('rosterImport.apply')}
          onConfirm={applyImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { id, summary } = props.rosterImport;
  const groups = GROUPS.filter(name => summary[name] > 0);
  const [group, setGroup] = useState(groups[0] ?? 'unchanged');
  const query = usePreviewEntries(id, group);

  const header = (
    <>
      <PreviewSummary rosterImport={props.rosterImport} />
      <HorizontalStrip>
        {groups.map(name => (
          <Chip
            key={name}
            label={`${t(`rosterImport.groups.${name}`)} ${formatCount(summary[name])}`}
            isSelected={name === group}
            onPress={() => setGroup(name)}
          />
        ))}
      </HorizontalStrip>
    </>
  );
  return (
    <ScreenLayout title={t('rosterImport.previewTitle')} footer={<PreviewActions {...props} />}>
      <QueryList
        query={query}
        items={query.data}
        header={header}
        empty={{ icon: 'people', tone: 'neutral', title: t('common.noMatches') }}
        getKey={entry =>
          [entry.sheetName, entry.rowNumber, 'code' in entry && `${entry.field} ${entry.code}`].join()
        }
        renderItem={entry =>
          'code' in entry ? <RowErrorRow error={entry} /> : <PreviewUserRow user={entry} />
        }
      />
    </ScreenLayout>
  );
}
