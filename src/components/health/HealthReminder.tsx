export function HealthReminder(): null {
  return null;
}
