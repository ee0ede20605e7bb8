import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveRollCalls } from '../../services/rollCalls';
import { QueryContent, ScreenLayout, StatusView, type StatusViewProps } from '../common';
import { RollCallAnswerButtons } from './RollCallAnswerButtons';
import { RollCallHeader } from './RollCallHeader';

const STATE_APPEARANCE = {
  awaitsAnswer: { icon: 'help-circle', tone: 'amber' },
  safe: { icon: 'shield-checkmark', tone: 'green' },
  needsHelp: { icon: 'hand-left', tone: 'red' },
  ended: { icon: 'flag', tone: 'neutral' },
} satisfies Record<string, Pick<StatusViewProps, 'icon' | 'tone'>>;

/** A student's own state in a roll call, where they can still answer or ask for help. */
export function StudentRollCall({ rollCallId }: { rollCallId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useActiveRollCalls();
  const rollCall = query.data?.find(({ id }) => id === rollCallId);
  const status = rollCall?.ownEntry?.status;
  const activeState = status === 'safe' || status === 'needsHelp' ? status : 'awaitsAnswer';
  const state = rollCall ? activeState : 'ended';
  const helpAction = {
    label: t('safety.help.title'),
    variant: 'secondary' as const,
    onPress: () => navigation.navigate('HelpRequest'),
  };
  const offersAnswers = state === 'awaitsAnswer' || state === 'safe';

  return (
    <ScreenLayout
      title={t('safety.rollCall.title')}
      footer={
        offersAnswers && (
          <RollCallAnswerButtons rollCallId={rollCallId} offersSafe={state === 'awaitsAnswer'} />
        )
      }
    >
      <QueryContent query={query}>
        {() => (
          <>
            {rollCall && <RollCallHeader rollCall={rollCall} />}
            <StatusView
              {...STATE_APPEARANCE[state]}
              title={t(`safety.rollCall.ownStates.${state}.title`)}
              message={t(`safety.rollCall.ownStates.${state}.message`)}
              action={offersAnswers ? undefined : helpAction}
            />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
