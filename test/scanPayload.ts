import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the scanner and shows it a QR code with `payload`. */
export async function scanPayload(payload) {
  fireEvent(await screen.findByTestId('code-scanner'), 'scan', payload);
}
