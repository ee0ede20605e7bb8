import { useEffect, useState } from 'react';
import { SIMULATOR_PORT } from '../simulator/address';
import type { SimulatedTerminal } from '../simulator/simulator';

const POLL_INTERVAL_MS = 1000;
const NEARBY_TERMINAL_KEY = 'preview.nearbyTerminal';
const LAST_CODE_KEY = 'preview.lastCode';

/** An end-to-end test has its own server, so it has its own simulator or none. */
function getSimulatorUrl(): string | null {
  const isTest = localStorage.getItem('preview.apiUrl') !== null;
  return isTest ? localStorage.getItem('preview.simulatorUrl') : `http://127.0.0.1:${SIMULATOR_PORT}`;
}

/** Resolves to an empty list while no simulator is running. */
export async function listSimulatedTerminals(): Promise<SimulatedTerminal[]> {
  const url = getSimulatorUrl();
  const response = url && (await fetch(`${url}/terminals`).catch(() => null));
  return response ? response.json() : [];
}

export function useSimulatedTerminals(): SimulatedTerminal[] {
  const [terminals, setTerminals] = useState<SimulatedTerminal[]>([]);
  useEffect(() => {
    const loadTerminals = (): void => void listSimulatedTerminals().then(setTerminals);
    loadTerminals();
    const timer = setInterval(loadTerminals, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return terminals;
}

export function operateTerminal(id: string, action: 'power' | 'spend', body: object): Promise<Response> {
  return fetch(`${getSimulatorUrl()}/terminals/${id}/${action}`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
}

/** The name of the terminal whose beacon the phone receives. */
export function getNearbyTerminalName(): string {
  return sessionStorage.getItem(NEARBY_TERMINAL_KEY) ?? 'P1 door';
}

export function setNearbyTerminalName(name: string): void {
  sessionStorage.setItem(NEARBY_TERMINAL_KEY, name);
}

/** The pay code or pairing code that the preview last showed. A browser has no camera to read it with. */
export function getLastShownCode(): string | null {
  return localStorage.getItem(LAST_CODE_KEY);
}

export async function recordShownCode(request: Request, response: Response): Promise<void> {
  if (request.method !== 'POST' || !/\/(pay-codes|pairing-code)$/.test(request.url) || !response.ok) return;
  const { code, qrPayload } = await response.clone().json();
  localStorage.setItem(LAST_CODE_KEY, code ?? qrPayload);
}
