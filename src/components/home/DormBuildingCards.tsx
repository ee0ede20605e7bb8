import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import type { Schema } from '../../types/api';
import { SectionHeader } from '../common';

export function DormBuildingCards({ buildings }: { buildings: Schema<'DormBuildingList'> }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <SectionHeader
      title={t('home.tonight') + buildings.items.length}
      action={{ label: t('common.seeAll'), onPress: () => openScreen({ name: 'DormRoster' }) }}
    />
  );
}
