import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { toggleItem } from '../../utils/toggleItem';
import { Chip, ChipGroup, Field, SearchField, SegmentedControl } from '../common';

const AUDIENCE_TYPES = ['class', 'grade', 'school'] as const;
/** With more classes than this, a search field narrows the chips. */
const MAX_CLASS_CHIP_COUNT = 12;

type ComposeOptions = Schema<'NoticeComposeOptions'>;

/** Keeps both selections, so that switching `type` loses neither. */
export interface AudienceSelection {
  type: (typeof AUDIENCE_TYPES)[number];
  classIds: string[];
  grades: number[];
}

export function isAudienceSelected({ type, classIds, grades }: AudienceSelection): boolean {
  return type === 'school' || (type === 'class' ? classIds : grades).length > 0;
}

export function toAudience({ type, classIds, grades }: AudienceSelection): Schema<'NoticeAudience'> {
  if (type === 'class') return { type, classIds };
  return type === 'grade' ? { type, grades } : { type };
}

export function summarizeAudience(
  selection: AudienceSelection,
  options: ComposeOptions,
): Schema<'NoticeAudienceSummary'> {
  const classNames = options.classes
    .filter(({ id }) => selection.classIds.includes(id))
    .map(({ name }) => name);
  return {
    type: selection.type,
    names: selection.type === 'class' ? classNames : selection.grades.map(String),
  };
}

interface AudienceFieldProps {
  options: ComposeOptions;
  value: AudienceSelection;
  onChange(value: AudienceSelection): void;
  isInvalid: boolean;
}

function ClassChips({ options, value, onChange }: AudienceFieldProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.classes
    .filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()))
    .slice(0, MAX_CLASS_CHIP_COUNT);
  const visibleClasses = options.classes.filter(
    option => matches.includes(option) || value.classIds.includes(option.id),
  );
  return (
    <>
      {options.classes.length > MAX_CLASS_CHIP_COUNT && (
        <SearchField value={search} onChangeText={setSearch} placeholder={t('notices.findClass')} />
      )}
      <ChipGroup>
        {visibleClasses.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={value.classIds.includes(id)}
            onPress={() => onChange({ ...value, classIds: toggleItem(value.classIds, id) })}
          />
        ))}
      </ChipGroup>
    </>
  );
}

export function AudienceField(props: AudienceFieldProps): ReactElement {
  const { options, value, onChange, isInvalid } = props;
  const { type } = value;
  const { t } = useTranslation();

  const getHint = (): string | undefined => {
    if (type === 'school') return t('notices.schoolHint');
    const hasOptions = (type === 'class' ? options.classes : options.grades).length > 0;
    return hasOptions ? undefined : t(`notices.audienceEmpty.${type}`);
  };

  return (
    <Field
      label={t('notices.audience')}
      hint={getHint()}
      error={isInvalid && type !== 'school' ? t(`notices.audienceRequired.${type}`) : undefined}
    >
      <SegmentedControl
        options={AUDIENCE_TYPES.map(option => ({
          value: option,
          label: t(`notices.audienceTypes.${option}`),
        }))}
        value={type}
        onChange={nextType => onChange({ ...value, type: nextType })}
      />
      {type === 'class' && <ClassChips {...props} />}
      {type === 'grade' && (
        <ChipGroup>
          {options.grades.map(grade => (
            <Chip
              key={grade}
              role="checkbox"
              label={t('notices.grade', { grade })}
              isSelected={value.grades.includes(grade)}
              onPress={() => onChange({ ...value, grades: toggleItem(value.grades, grade) })}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}
