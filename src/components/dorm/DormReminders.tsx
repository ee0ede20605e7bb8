export function DormReminders(): null {
  return null;
}
