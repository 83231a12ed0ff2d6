import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';

import { LIGHT_THEME } from '../theme';
import { PillButton } from './PillButton';

/** Mounts a button in place of any earlier one, taps it, and returns whether it reacted. */
function tapNewButton(touch: { pageX: number; timestamp: number }): boolean {
  const onPress = jest.fn();
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <PillButton label="Start" onPress={onPress} />
    </ThemeProvider>,
  );
  fireEvent(screen.getByRole('button'), 'pressIn', { nativeEvent: { ...touch, pageY: 700 } });
  fireEvent.press(screen.getByRole('button'));
  return onPress.mock.calls.length > 0;
}

test('ignores the second tap of a double tap that began on another button', () => {
  tapNewButton({ pageX: 200, timestamp: 1000 });

  expect(tapNewButton({ pageX: 205, timestamp: 1200 })).toBe(false);
});

test('accepts a later tap at the same position', () => {
  tapNewButton({ pageX: 200, timestamp: 1000 });

  expect(tapNewButton({ pageX: 200, timestamp: 1400 })).toBe(true);
});

test('accepts an immediate tap at another position', () => {
  tapNewButton({ pageX: 200, timestamp: 1000 });

  expect(tapNewButton({ pageX: 260, timestamp: 1200 })).toBe(true);
});
