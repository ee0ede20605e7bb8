import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../utils/formatters';
import { useFormatters } from '../../utils/useFormatters';
import { Chip, DateTimeInput, ListGroup, ListRow, Sheet } from '../common';

const LISTED_NIGHT_COUNT = 5;
const NOON_MINUTE = 12 * 60;

interface NightChipProps {
  /** Undefined follows tonight. */
  date: string | undefined;
  /** Tonight's date. Undefined until the roster has loaded. */
  currentDate: string | undefined;
  onChange(date: string | undefined): void;
}

export function NightChip({ date, currentDate, onChange }: NightChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getSchoolDate, getSchoolInstant } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const tonight = currentDate ?? getSchoolDate();
  const selectedDate = date ?? tonight;
  const listedDates = Array.from({ length: LISTED_NIGHT_COUNT }, (_, index) =>
    addCalendarDays(tonight, -index),
  );

  function formatNight(nightDate: string): string {
    if (nightDate === tonight) return t('dorm.tonight');
    return nightDate === listedDates[1] ? t('dorm.lastNight') : formatDate(nightDate);
  }

  function selectNight(nightDate: string): void {
    setIsOpen(false);
    onChange(nightDate < tonight ? nightDate : undefined);
  }

  return (
    <>
      <Chip
        role="button"
        trailingIcon="chevron-down"
        label={formatNight(selectedDate)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('dorm.chooseNight')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {listedDates.map(nightDate => (
              <ListRow
                key={nightDate}
                title={formatNight(nightDate)}
                selection={{ role: 'radio', isSelected: nightDate === selectedDate }}
                onPress={() => selectNight(nightDate)}
              />
            ))}
          </ListGroup>
          <DateTimeInput
            mode="date"
            label={t('dorm.anotherNight')}
            value={getSchoolInstant(selectedDate, NOON_MINUTE)}
            maximumDate={getSchoolInstant(tonight, NOON_MINUTE)}
            onChange={instant => selectNight(getSchoolDate(instant))}
          />
        </Sheet>
      )}
    </>
  );
}
