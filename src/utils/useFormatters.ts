import { useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountContext } from '../services/account';
import { useAppSelector } from '../store';
import { createFormatters, type Formatters, type SchoolSettings } from './formatters';

/** Signed-out screens have no school, so they use the phone's offset. */
function getPhoneSettings(): SchoolSettings {
  const period = { startsAt: new Date(0).toISOString(), offsetMinutes: -new Date().getTimezoneOffset() };
  return { utcOffsetPeriods: [period], currencySymbol: '' };
}

/** `school` defaults to the signed-in user's. */
export function useFormatters(school?: SchoolSettings): Formatters {
  const accountSchool = useContext(AccountContext)?.school;
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const { language } = useTranslation().i18n;
  return useMemo(
    () => createFormatters(school ?? accountSchool ?? getPhoneSettings(), () => Date.now() + clockOffsetMs),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The formatters read `language` from i18next.
    [school, accountSchool, clockOffsetMs, language],
  );
}

/** Returns server time in epoch milliseconds, and renders the caller again every `intervalMs`. */
export function useNow(intervalMs = 15_000): number {
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now() + clockOffsetMs;
}
