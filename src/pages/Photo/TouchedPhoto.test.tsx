import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import { TouchedPhoto } from './TouchedPhoto';
import { NO_ZOOM } from './zoom';

// The library's own test events always come in one order, and the platforms' orders differ.
jest.mock('react-native-gesture-handler', () => {
  const library = jest.requireActual('react-native-gesture-handler');
  return Object.create(library, { usePanGesture: { value: jest.fn(library.usePanGesture) } });
});

const SIZE = { width: 300, height: 400 };

test.each([
  ['iOS', ['onTouchesDown', 'onBegin']],
  ['Android', ['onBegin', 'onTouchesDown']],
])(
  "two fingers that land together draw no box in %s's order of events, and one after them does",
  async (_, order) => {
    const onBox = jest.fn();
    await render(
      <GestureHandlerRootView>
        <TouchedPhoto
          uri={undefined}
          photo={SIZE}
          frame={SIZE}
          zoom={NO_ZOOM}
          onZoom={jest.fn()}
          onTap={jest.fn()}
          onBox={onBox}
        >
          {null}
        </TouchedPhoto>
      </GestureHandlerRootView>,
    );
    const [pan] = jest.mocked(usePanGesture).mock.lastCall;
    const drag = (numberOfTouches: number) =>
      act(() => {
        for (const handler of order) pan[handler]({ x: 50, y: 50, numberOfTouches });
        pan.onUpdate({ x: 150, y: 150, changeX: 100, changeY: 100 });
        pan.onDeactivate({ x: 150, y: 150, canceled: false });
      });
    await drag(2);
    expect(onBox).not.toHaveBeenCalled();
    await drag(1);
    expect(onBox).toHaveBeenCalledTimes(1);
  },
);
