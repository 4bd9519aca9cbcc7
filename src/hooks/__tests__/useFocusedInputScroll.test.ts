import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { useFocusedInputScroll } from '../useFocusedInputScroll';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 48;

/** Returns the `scrollTo` mock of an unscrolled view whose focused input is at `inputY`. */
function showKeyboard(inputY: number): jest.Mock {
  const scrollTo = jest.fn();
  const { ref, innerViewRef, onLayout } = renderHook(useFocusedInputScroll).result.current;
  Object.assign(ref, { current: { scrollTo } });
  Object.assign(innerViewRef, { current: {} });
  onLayout?.({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } } as never);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_parent: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, inputY, 200, INPUT_HEIGHT),
  } as never);
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));
afterEach(() => jest.restoreAllMocks());

it('scrolls an input that the iOS keyboard hides into view, with room for its error', () => {
  expect(showKeyboard(500)).toHaveBeenCalledWith({ y: 288 });
});

it('does not scroll for a visible input', () => {
  expect(showKeyboard(100)).not.toHaveBeenCalled();
});
