import { useState, type FormEvent, type ReactElement } from 'react';
import type { SimulatedTerminal } from '../simulator/simulator';
import {
  getLastShownCode,
  getNearbyTerminalName,
  operateTerminal,
  setNearbyTerminalName,
  useSimulatedTerminals,
} from '../stand-ins/simulatorLink';

/** The demo student's card. */
const DEFAULT_CARD_NUMBER = 'C20260142';

function SpendForm({ tills }: { tills: SimulatedTerminal[] }): ReactElement {
  const [outcome, setOutcome] = useState('');

  async function submitSpend(event: FormEvent<HTMLFormElement>): Promise<void> {
    event.preventDefault();
    const fields = new FormData(event.currentTarget, (event.nativeEvent as SubmitEvent).submitter);
    const payer = fields.has('usePayCode')
      ? { payCode: getLastShownCode() }
      : { cardNo: fields.get('cardNo') };
    const amountCents = Math.round(Number(fields.get('amount')) * 100);
    const response = await operateTerminal(String(fields.get('tillId')), 'spend', { ...payer, amountCents });
    setOutcome(response.ok ? 'Paid' : await response.text());
  }

  return (
    <form onSubmit={submitSpend}>
      <fieldset>
        <legend>Spend</legend>
        <select name="tillId" aria-label="Payment terminal">
          {tills.map(till => (
            <option key={till.id} value={till.id}>
              {till.name}
            </option>
          ))}
        </select>
        <input name="amount" aria-label="Amount" type="number" step="0.01" defaultValue="14.50" />
        <input name="cardNo" aria-label="Card number" defaultValue={DEFAULT_CARD_NUMBER} />
        <button>Charge the card number</button>
        <button name="usePayCode">Charge the pay code on screen</button>
        <output>{outcome}</output>
      </fieldset>
    </form>
  );
}

export function TerminalPanel(): ReactElement | null {
  const terminals = useSimulatedTerminals();
  if (terminals.length === 0) return null;

  return (
    <>
      <fieldset>
        <legend>Terminals</legend>
        <label>
          Nearest beacon{' '}
          <select
            defaultValue={getNearbyTerminalName()}
            onChange={event => setNearbyTerminalName(event.target.value)}
          >
            <option>None</option>
            {terminals.map(terminal => (
              <option key={terminal.id}>{terminal.name}</option>
            ))}
          </select>
        </label>
        <details>
          <summary>Power (offline 45 s after switching off)</summary>
          {terminals.map(({ id, name, isPowered, unlockCount }) => (
            <div key={id}>
              <label>
                <input
                  type="checkbox"
                  defaultChecked={isPowered}
                  onChange={event => operateTerminal(id, 'power', { isPowered: event.target.checked })}
                />{' '}
                {name} {unlockCount > 0 && `(unlocked ${unlockCount}×)`}
              </label>
            </div>
          ))}
        </details>
      </fieldset>
      <SpendForm tills={terminals.filter(terminal => terminal.type === 'posMachine')} />
    </>
  );
}
