export interface Haptics {
  trigger(feedback: 'selection' | 'success' | 'failure'): void;
}
