export function NotificationDelivery(): null {
  return null;
}
