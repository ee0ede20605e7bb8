import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useSubmitHealthCheckIn } from '../../services/health';
import type { Schema } from '../../types/api';
import { toggleItem } from '../../utils/toggleItem';
import { useFormatters } from '../../utils/useFormatters';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  ErrorBanner,
  ListGroup,
  QueryContent,
  ScreenLayout,
  SectionHeader,
  Text,
  type QueryResult,
} from '../common';
import { LocationRow } from './LocationRow';
import { parseTemperature, validateTemperature } from './temperature';
import { TemperatureCard } from './TemperatureCard';
import { useHealthDraft } from './useHealthDraft';
import { usePosition } from './usePosition';

interface HealthFormProps {
  today: Schema<'HealthToday'>;
  query: QueryResult<unknown>;
  headerActions: ReactNode;
  onSubmitted(checkIn: Schema<'HealthCheckIn'>): void;
}

export function HealthForm({ today, query, headerActions, onSubmitted }: HealthFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { haptics } = useDevice();
  const { values, hasDraft, hasCheckIn, updateDraft, clearDraft } = useHealthDraft(today);
  const { positionState, requestPosition } = usePosition();
  const submitCheckIn = useSubmitHealthCheckIn();
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const temperatureInputRef = useRef<TextInput>(null);

  const { date, temperatureText, symptoms } = values;
  const temperatureError = validateTemperature(temperatureText, today);
  const tempC = temperatureError ? null : parseTemperature(temperatureText);
  const willBeFlagged = symptoms.length > 0 || (tempC !== null && tempC >= today.feverTempC);

  const submitForm = (): void => {
    setHasAttemptedSubmit(true);
    if (tempC === null) {
      haptics.trigger('failure');
      // Focus scrolls the field and its error into view.
      temperatureInputRef.current?.focus();
      return;
    }
    Keyboard.dismiss();
    const position = positionState.status === 'located' ? positionState.position : null;
    const onSuccess = (checkIn: Schema<'HealthCheckIn'>): void => {
      onSubmitted(checkIn);
      clearDraft();
    };
    submitCheckIn.submit({ date, tempC, symptoms, position }, { onSuccess });
  };

  const footer = (
    <>
      <ErrorBanner error={submitCheckIn.error} />
      <Button
        label={hasCheckIn ? t('health.update') : t('health.submit')}
        isPending={submitCheckIn.isPending}
        onPress={submitForm}
      />
      <Text variant="small" color="muted" centered>
        {hasDraft
          ? t('health.draftSaved')
          : t('health.editableUntil', { time: formatTime(today.editableUntil) })}
      </Text>
    </>
  );

  return (
    <ScreenLayout title={t('health.title')} actions={headerActions} footer={footer}>
      <QueryContent query={query}>
        {() => (
          <>
            <TemperatureCard
              inputRef={temperatureInputRef}
              text={temperatureText}
              limits={today}
              error={hasAttemptedSubmit ? temperatureError : null}
              onChangeText={text => updateDraft({ temperatureText: text })}
            />
            <SectionHeader title={t('health.anySymptoms')} />
            <ChipGroup>
              {today.symptoms.map(symptom => (
                <Chip
                  key={symptom}
                  role="checkbox"
                  label={t(`health.symptoms.${symptom}`)}
                  isSelected={symptoms.includes(symptom)}
                  onPress={() => updateDraft({ symptoms: toggleItem(symptoms, symptom) })}
                />
              ))}
            </ChipGroup>
            <SectionHeader title={t('health.location')} />
            <ListGroup>
              <LocationRow status={positionState.status} onRetry={requestPosition} />
            </ListGroup>
            {willBeFlagged && (
              <Banner
                tone="amber"
                icon="warning-outline"
                message={t(`health.flagWarnings.${today.flagRecipients}`)}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
