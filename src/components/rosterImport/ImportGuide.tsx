import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterImport } from '../../services/rosterImport';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, GradientCard, Icon, ListGroup, ListRow, Row, SectionHeader, Text } from '../common';
import { ExportButton } from '../files/ExportButton';
import { formatFileSize } from '../files/fileDisplay';
import { formatCount } from '../../utils/numbers';

const GUARANTEES = [
  { key: 'preview', icon: 'eye', tone: 'blue' },
  { key: 'blanks', icon: 'shield-checkmark', tone: 'green' },
  { key: 'codes', icon: 'key', tone: 'amber' },
] as const;

interface ImportGuideProps {
  limits: Schema<'RosterImportOverview'>;
  showsIntroduction: boolean;
}

export function ImportGuide({ limits, showsIntroduction }: ImportGuideProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {showsIntroduction && (
        <GradientCard gradient="card">
          <Row gap="sm">
            <Icon name="document-text" size={15} color="inverse" />
            <Text variant="captionStrong" color="inverse">
              {t('rosterImport.formats')}
            </Text>
          </Row>
          <Text variant="title" color="inverse">
            {t('rosterImport.headline')}
          </Text>
          <Text color="inverse">
            {t('rosterImport.introduction', {
              rows: formatCount(limits.maxRowCount),
              size: formatFileSize(limits.maxFileBytes),
            })}
          </Text>
        </GradientCard>
      )}
      <ListGroup>
        {GUARANTEES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`rosterImport.guarantees.${key}.title`)}
            subtitle={t(`rosterImport.guarantees.${key}.message`)}
          />
        ))}
      </ListGroup>
      <ExportButton
        variant="button"
        path="/roster-imports/template"
        label={t('rosterImport.downloadTemplate')}
        baseName={t('rosterImport.templateName')}
      />
    </>
  );
}

export function RecentImports({ imports }: { imports: RosterImport[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  if (imports.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('rosterImport.recentImports')} />
      <ListGroup>
        {imports.map(({ id, fileName, summary, appliedAt, hasIssuedCodes }) => (
          <ListRow
            key={id}
            icon="document-text"
            tone="green"
            title={fileName}
            subtitle={[
              appliedAt && formatDateTime(appliedAt),
              t('rosterImport.outcome', {
                added: formatCount(summary.added),
                changed: formatCount(summary.changed),
              }),
            ].join('\n')}
            trailing={
              summary.added > 0 &&
              !hasIssuedCodes && <Badge tone="amber" label={t('rosterImport.codesWaiting')} />
            }
            onPress={() => navigation.navigate('RosterImportDetail', { importId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
