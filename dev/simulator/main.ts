import { setTimeout as sleep } from 'node:timers/promises';
import { SIMULATOR_PORT } from './address';
import { startControlServer } from './controlServer';
import { createSimulator, type TerminalSettings } from './simulator';

const API_URL = process.env.API_URL ?? 'http://localhost:3000';
const POLL_INTERVAL_MS = 1000;

/** The server starts, and seeds the demo school, at the same time as the simulator. */
async function waitForDemoTerminals(): Promise<TerminalSettings[]> {
  for (;;) {
    const response = await fetch(`${API_URL}/dev/terminals`).catch(() => null);
    const terminals: TerminalSettings[] = response?.ok ? await response.json() : [];
    if (terminals.length > 0) return terminals;
    await sleep(POLL_INTERVAL_MS);
  }
}

async function main(): Promise<void> {
  const simulator = createSimulator(API_URL);
  await startControlServer(simulator, SIMULATOR_PORT);
  const terminals = await waitForDemoTerminals();
  terminals.sort((first, second) => first.name.localeCompare(second.name)).forEach(simulator.addTerminal);
  console.log(`Simulating ${terminals.length} terminals`);
}

void main();
