import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { radii, useStyles, useTheme, type Palette } from '../../theme';
import type { Schema } from '../../types/api';
import { Column, Field, Icon, Row, SegmentedControl, Text } from '../common';
import { formatMinuteOfDay, toMinuteOfDay, toReferenceInstant } from './minuteOfDay';

type ZoneRestriction = Schema<'ZoneRestriction'>;

const RESTRICTION_KINDS = ['none', 'always', 'daily'] as const;
const OVERNIGHT_RESTRICTION = { kind: 'daily', startMinute: 22 * 60, endMinute: 6 * 60 } as const;

function TimeField(props: {
  label: string;
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}): ReactElement {
  const { DateTimeField } = useDevice();
  const { i18n } = useTranslation();
  const styles = useStyles(buildStyles);
  const { isDark } = useTheme();
  const time = formatMinuteOfDay(props.minuteOfDay);
  return (
    <Column fill>
      <Field label={props.label}>
        <DateTimeField
          mode="time"
          value={toReferenceInstant(props.minuteOfDay)}
          onChange={instant => props.onChange(toMinuteOfDay(instant))}
          utcOffsetMinutes={0}
          accessibilityLabel={props.label}
          accessibilityValue={time}
          locale={i18n.language}
          colorScheme={isDark ? 'dark' : 'light'}
        >
          <Row gap="sm" style={styles.timeBox}>
            <Icon name="time-outline" size={18} color="muted" />
            <Text>{time}</Text>
          </Row>
        </DateTimeField>
      </Field>
    </Column>
  );
}

interface RestrictionFieldProps {
  value: ZoneRestriction;
  onChange(value: ZoneRestriction): void;
  error?: string;
}

export function RestrictionField({ value, onChange, error }: RestrictionFieldProps): ReactElement {
  const { t } = useTranslation();
  const selectKind = (kind: ZoneRestriction['kind']): void => {
    if (kind !== value.kind) onChange(kind === 'daily' ? OVERNIGHT_RESTRICTION : { kind });
  };
  return (
    <Field
      label={t('locate.zones.restricted')}
      hint={t(`locate.zones.restrictionHints.${value.kind}`)}
      error={error}
    >
      <SegmentedControl
        options={RESTRICTION_KINDS.map(kind => ({
          value: kind,
          label: t(`locate.zones.restrictions.${kind}`),
        }))}
        value={value.kind}
        onChange={selectKind}
      />
      {value.kind === 'daily' && (
        <Row align="flex-start">
          <TimeField
            label={t('locate.zones.from')}
            minuteOfDay={value.startMinute}
            onChange={startMinute => onChange({ ...value, startMinute })}
          />
          <TimeField
            label={t('locate.zones.until')}
            minuteOfDay={value.endMinute}
            onChange={endMinute => onChange({ ...value, endMinute })}
          />
        </Row>
      )}
    </Field>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    timeBox: {
      minHeight: 52,
      paddingHorizontal: 14,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
  });
