export function RollCallPrompt(): null {
  return null;
}
