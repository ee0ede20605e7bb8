import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, HorizontalStrip, ScreenLayout } from '../../components/common';
import { ExportButton } from '../../components/files/ExportButton';
import { ClassOverview } from '../../components/health/ClassOverview';
import { ClassRoster } from '../../components/health/ClassRoster';
import { DateStepper } from '../../components/health/DateStepper';
import { useAccount } from '../../services/account';
import { useHealthOverview } from '../../services/health';
import { useFormatters } from '../../utils/useFormatters';

type ClassHealthParams = { classId?: string; date?: string } | undefined;

/** A teacher switches between their few classes. An administrator starts from the list of all classes. */
export function ClassHealthScreen({ route }: StaticScreenProps<ClassHealthParams>): ReactElement {
  const { t } = useTranslation();
  const { getSchoolDate } = useFormatters();
  const isAdmin = useAccount().user.role === 'admin';
  const [selectedDate, setSelectedDate] = useState(route.params?.date);
  const [selectedClassId, setSelectedClassId] = useState(route.params?.classId);
  const today = getSchoolDate();
  const date = selectedDate ?? today;

  // Today's overview names the classes whichever date is selected, so the chips stay while a date loads.
  const classes = useHealthOverview(today).data?.classes ?? [];
  const classId = selectedClassId ?? (isAdmin ? undefined : classes[0]?.id);
  const className = classes.find(summary => summary.id === classId)?.name;
  const hasChips = !isAdmin && classes.length > 1;

  const header = (
    <>
      {hasChips && (
        <HorizontalStrip>
          {classes.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === classId} onPress={() => setSelectedClassId(id)} />
          ))}
        </HorizontalStrip>
      )}
      <DateStepper date={date} onChange={setSelectedDate} />
    </>
  );
  const exportButton = (
    <ExportButton
      path="/health/export"
      query={{ classId, date }}
      baseName={`${className ?? t('health.allClasses')} ${t('health.title')} ${date}`}
      disabled={classes.length === 0}
    />
  );

  return (
    <ScreenLayout title={className && !hasChips ? className : t('health.classHealth')} actions={exportButton}>
      {classId ? (
        <ClassRoster classId={classId} date={date} header={header} />
      ) : (
        <ClassOverview date={date} header={header} />
      )}
    </ScreenLayout>
  );
}
