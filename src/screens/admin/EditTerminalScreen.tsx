import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent, ScreenLayout, showToast } from '../../components/common';
import { TerminalForm } from '../../components/terminal/TerminalForm';
import { useTerminal, useUpdateTerminal } from '../../services/terminals';

export function EditTerminalScreen({ route }: StaticScreenProps<{ terminalId: string }>): ReactElement {
  const { terminalId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTerminal(terminalId);
  const update = useUpdateTerminal(terminalId);
  const isSaved = useRef(false);

  function leaveSavedForm(): void {
    isSaved.current = true;
    showToast(t('common.saved'));
    navigation.goBack();
  }

  if (!query.data) {
    return (
      <ScreenLayout title={t('terminals.admin.edit')}>
        <QueryContent query={query} skeleton="rows">
          {() => null}
        </QueryContent>
      </ScreenLayout>
    );
  }
  return (
    <TerminalForm
      title={t('terminals.admin.edit')}
      submitLabel={t('common.save')}
      terminal={query.data}
      mutation={update}
      isSaved={() => isSaved.current}
      onSubmit={input => update.submit(input, { onSuccess: leaveSavedForm })}
    />
  );
}
