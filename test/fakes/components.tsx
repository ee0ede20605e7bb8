import { View } from 'react-native';

/** Drive it with `fireEvent(screen.getByTestId('code-scanner'), 'scan', payload)`. */
export function FakeCodeScanner({ isActive, isTorchOn, onScan, onUnavailable }) {
  return (
    <View
      testID="code-scanner"
      isActive={isActive}
      isTorchOn={isTorchOn}
      onScan={payload => isActive && onScan(payload)}
      onUnavailable={onUnavailable}
    />
  );
}

/** Drive it with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function FakeDateTimeField({ accessibilityLabel, onChange, children }) {
  return (
    <View accessibilityLabel={accessibilityLabel} onChange={onChange}>
      {children}
    </View>
  );
}

export function FakeGradient({ style, children }) {
  return <View style={style}>{children}</View>;
}
