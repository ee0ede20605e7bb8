/** Parses "14", "14.5" or "14,50" without floating-point error. Returns null for any other text. */
export function parseAmountCents(text: string): number | null {
  const match = /^(\d{1,9})(?:[.,](\d{0,2}))?$/.exec(text.trim());
  if (!match) return null;
  const [, units, fraction = ''] = match;
  return Number(units) * 100 + Number(fraction.padEnd(2, '0'));
}

/** The text of an amount field: "14.50". */
export function formatAmountInput(cents: number): string {
  return (cents / 100).toFixed(2);
}
