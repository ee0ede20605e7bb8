import { useAppDispatch, useAppSelector } from '../../store';
import { setHealthDraft, type HealthDraft } from '../../store/slices/draftsSlice';
import type { Schema } from '../../types/api';
import { useFormatters, useNow } from '../../utils/useFormatters';

interface HealthDraftState {
  /** Today's draft, else today's submitted check-in, else an empty form. */
  values: HealthDraft;
  hasDraft: boolean;
  hasCheckIn: boolean;
  updateDraft(changes: Partial<HealthDraft>): void;
  clearDraft(): void;
}

/** `today` can be a cached response from an earlier date, so both it and the draft are compared with the clock. */
export function useHealthDraft(today: Schema<'HealthToday'>): HealthDraftState {
  const dispatch = useAppDispatch();
  const date = useFormatters().getSchoolDate(useNow());
  const draft = useAppSelector(({ drafts }) => (drafts.health?.date === date ? drafts.health : null));
  const checkIn = today.date === date ? today.checkIn : null;
  const values = draft ?? {
    date,
    temperatureText: checkIn?.tempC.toFixed(1) ?? '',
    symptoms: checkIn?.symptoms ?? [],
  };

  return {
    values,
    hasDraft: draft !== null,
    hasCheckIn: checkIn !== null,
    updateDraft: changes => dispatch(setHealthDraft({ ...values, ...changes })),
    clearDraft: () => dispatch(setHealthDraft(null)),
  };
}
