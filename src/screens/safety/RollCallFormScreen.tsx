import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  ListGroup,
  ListRow,
  QueryContent,
  ScreenLayout,
  SectionHeader,
  TextField,
} from '../../components/common';
import { useRollCallOptions, useStartRollCall, type RollCall } from '../../services/rollCalls';

const KINDS = [
  { kind: 'emergency', icon: 'warning', tone: 'red' },
  { kind: 'drill', icon: 'megaphone', tone: 'blue' },
] as const;

export function RollCallFormScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRollCallOptions();
  const startRollCall = useStartRollCall();
  const [kind, setKind] = useState<RollCall['kind']>('emergency');
  const [buildingId, setBuildingId] = useState<string>();
  const [message, setMessage] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);

  const options = query.data;
  const wholeSchool = {
    id: undefined,
    name: t('safety.rollCall.wholeSchool'),
    studentCount: options?.studentCount ?? 0,
  };
  const scopes = [wholeSchool, ...(options?.buildings ?? [])];
  const scope = scopes.find(({ id }) => id === buildingId) ?? wholeSchool;
  const submitRollCall = (): void => {
    startRollCall.submit(
      { kind, buildingId, message: message.trim() || undefined },
      {
        onSuccess: ({ id }) =>
          navigation.dispatch(StackActions.replace('RollCallDetail', { rollCallId: id })),
      },
    );
  };
  const startLabel = t(`safety.rollCall.kinds.${kind}.start`);

  return (
    <ScreenLayout
      title={t('safety.rollCall.formTitle')}
      footer={
        options && (
          <Button
            variant={kind === 'emergency' ? 'danger' : 'primary'}
            label={startLabel}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryContent query={query} skeleton="rows">
        {({ maxMessageLength }) => (
          <>
            <ListGroup>
              {KINDS.map(({ kind: value, ...appearance }) => (
                <ListRow
                  key={value}
                  {...appearance}
                  title={t(`safety.rollCall.kinds.${value}.name`)}
                  subtitle={t(`safety.rollCall.kinds.${value}.description`)}
                  selection={{ role: 'radio', isSelected: value === kind }}
                  onPress={() => setKind(value)}
                />
              ))}
            </ListGroup>
            <SectionHeader title={t('safety.rollCall.scope')} />
            <ListGroup>
              {scopes.map(({ id, name, studentCount }) => (
                <ListRow
                  key={id ?? 'school'}
                  icon={id ? 'bed' : 'school'}
                  tone={id ? 'amber' : 'violet'}
                  title={name}
                  subtitle={t('safety.rollCall.studentCount', { count: studentCount })}
                  selection={{ role: 'radio', isSelected: id === buildingId }}
                  onPress={() => setBuildingId(id)}
                />
              ))}
            </ListGroup>
            <TextField
              label={t('safety.rollCall.messageLabel')}
              placeholder={t('safety.rollCall.messagePlaceholder')}
              maxLength={maxMessageLength}
              multiline
              value={message}
              onChangeText={setMessage}
            />
          </>
        )}
      </QueryContent>
      <DiscardGuard hasChanges={message.trim() !== ''} />
      {isConfirming && (
        <ConfirmSheet
          title={t(`safety.rollCall.kinds.${kind}.confirmTitle`)}
          message={t('safety.rollCall.confirmMessage', { scope: scope.name, count: scope.studentCount })}
          confirmLabel={t('safety.rollCall.startNow')}
          isDestructive={kind === 'emergency'}
          mutation={startRollCall}
          onConfirm={submitRollCall}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
