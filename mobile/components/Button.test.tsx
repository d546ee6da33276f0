import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/renderScreen';
import { Button } from './Button';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const press = () => fireEvent.press(screen.getByRole('button', { name: 'Start' }));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a double tap counts once, and a later tap counts again', async () => {
  const onPress = jest.fn();
  renderScreen(<Button label="Start" onPress={onPress} />);
  press();
  await wait(100);
  press();
  expect(onPress).toHaveBeenCalledTimes(1);
  await wait(400);
  press();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('it is busy and ignores taps until its work ends', async () => {
  let finish;
  const onPress = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  renderScreen(<Button label="Start" onPress={onPress} />);
  press();
  await wait(5000);
  press();
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();
  await act(async () => finish());
  expect(screen.getByRole('button')).not.toBeBusy();
  press();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('it still works after the clock is set back an hour', () => {
  const onPress = jest.fn();
  renderScreen(<Button label="Start" onPress={onPress} />);
  press();
  jest.setSystemTime(Date.now() - 3_600_000);
  press();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a stepper counts every tap', () => {
  const onPress = jest.fn();
  renderScreen(<Button label="Start" repeatable onPress={onPress} />);
  press();
  press();
  expect(onPress).toHaveBeenCalledTimes(2);
});
