import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenTarget } from '../../navigation/types';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import type { Schema } from '../../types/api';
import { Icon, ListGroup, ListRow, SectionHeader } from '../common';

type Setup = Schema<'AdminHome'>['setup'];

const STEPS: { step: keyof Setup; target: ScreenTarget }[] = [
  { step: 'users', target: { name: 'RosterImport' } },
  { step: 'rooms', target: { name: 'AdminRooms' } },
  { step: 'terminals', target: { name: 'AdminTerminals' } },
  { step: 'emergencyPhone', target: { name: 'AdminSchool' } },
];

/** Renders nothing once every step is done. */
export function SetupChecklist({ setup }: { setup: Setup }): ReactElement | null {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const doneCount = STEPS.filter(({ step }) => setup[step]).length;
  if (doneCount === STEPS.length) return null;
  return (
    <>
      <SectionHeader title={t('home.setupTitle', { part: doneCount, total: STEPS.length })} />
      <ListGroup>
        {STEPS.map(({ step, target }) => (
          <ListRow
            key={step}
            leading={
              <Icon
                name={setup[step] ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={setup[step] ? 'green' : 'muted'}
              />
            }
            title={t(`home.setupSteps.${step}.title`)}
            subtitle={setup[step] ? t('common.done') : t(`home.setupSteps.${step}.hint`)}
            onPress={() => openScreen(target)}
          />
        ))}
      </ListGroup>
    </>
  );
}
