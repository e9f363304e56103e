import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TapGuard } from './TapGuard';
import { Tappable } from './Tappable';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** As React Native's responder system does: the root is asked first, and a touch that it claims presses nothing. */
async function touch(pageX: number, after: number) {
  await act(() => jest.advanceTimersByTime(after));
  const { onStartShouldSetResponderCapture } = screen.getByTestId('tap-guard').props;
  const claimed = await act(() => onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY: 100 } }));
  if (!claimed) await fireEvent.press(screen.getByRole('button'));
}

const renderButton = (onPress) =>
  render(
    <TapGuard>
      <Tappable onPress={onPress} />
    </TapGuard>,
  );

test('a run of quick taps on one spot counts once; a tap elsewhere, or after a pause, counts', async () => {
  const onPress = jest.fn();
  await renderButton(onPress);
  for (const after of [0, 0, 300, 300, 100]) await touch(100, after);
  expect(onPress).toHaveBeenCalledTimes(1);
  await touch(150, 0);
  await touch(150, 500);
  expect(onPress).toHaveBeenCalledTimes(3);
});

test('a control takes no tap while its work is under way', async () => {
  const work = Promise.withResolvers<void>();
  const onPress = jest.fn(() => work.promise);
  await renderButton(onPress);
  await touch(100, 0);
  await touch(100, 2000);
  expect(onPress).toHaveBeenCalledTimes(1);
  work.resolve();
  await touch(100, 2000);
  expect(onPress).toHaveBeenCalledTimes(2);
});
