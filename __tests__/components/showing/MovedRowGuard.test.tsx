import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { MovedRowGuard } from '@/components/showing/MovedRowGuard';

const onPress = jest.fn();

function buildRow(index: number) {
  return (
    <MovedRowGuard index={index}>
      <Pressable role="button" onPress={onPress} />
    </MovedRowGuard>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  render(buildRow(1));
  screen.rerender(buildRow(0));
});

it('ignores a tap just after the row has moved', () => {
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).not.toHaveBeenCalled();
});

it('accepts a tap once the row has settled', () => {
  act(() => jest.runOnlyPendingTimers());

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
