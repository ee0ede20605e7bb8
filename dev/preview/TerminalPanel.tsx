export function TerminalPanel(_props: { apiUrl: string }): null {
  return null;
}
