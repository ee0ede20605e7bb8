import { useEffect, useState, type ReactElement } from 'react';
import { isPreviewOffline, setPreviewOffline } from '../stand-ins/connectivity';
import { createStoredSession, type Login } from './storedSession';
import { TerminalPanel } from './TerminalPanel';

/** The demo school is in Asia/Shanghai. */
const SCHOOL_UTC_OFFSET = '+08:00';

export function DevPanel({ apiUrl }: { apiUrl: string }): ReactElement {
  const [logins, setLogins] = useState<(Login & { label: string; name: string })[]>([]);
  const [time, setTime] = useState('');

  useEffect(() => {
    const loadLogins = (): Promise<unknown> =>
      fetch(`${apiUrl}/dev/logins`)
        .then(response => response.json())
        .then(setLogins, () => setTimeout(loadLogins, 2000));
    void loadLogins();
  }, [apiUrl]);

  async function switchAccount(login: Login): Promise<void> {
    const entries = await createStoredSession(apiUrl, login);
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
    location.assign('/');
  }

  async function setClock(isoTime: string | null): Promise<void> {
    await fetch(`${apiUrl}/dev/clock`, { method: 'POST', body: JSON.stringify({ time: isoTime }) });
    location.reload();
  }

  return (
    <>
      <fieldset>
        <legend>Switch account</legend>
        {logins.map(login => (
          <button key={login.accountNo} onClick={() => switchAccount(login)}>
            {login.name} ({login.label})
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Network</legend>
        <label>
          <input
            type="checkbox"
            defaultChecked={isPreviewOffline()}
            onChange={event => setPreviewOffline(event.target.checked)}
          />{' '}
          Offline
        </label>
      </fieldset>
      <fieldset>
        <legend>School clock</legend>
        <input
          type="datetime-local"
          aria-label="School time"
          onChange={event => setTime(event.target.value)}
        />
        <button disabled={!time} onClick={() => setClock(time + SCHOOL_UTC_OFFSET)}>
          Set the clock and run due jobs
        </button>
        <button onClick={() => setClock(null)}>Return to real time</button>
      </fieldset>
      <TerminalPanel />
    </>
  );
}
