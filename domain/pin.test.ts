import { afterWrongPin, NO_WRONG_PINS, secondsBlocked, triesLeft, withClockCorrected } from './pin';

const at = (seconds) => new Date(Date.UTC(2027, 0, 6) + seconds * 1000);
const afterWrongPins = (count, now = at(0), from = NO_WRONG_PINS) =>
  Array.from({ length: count }).reduce((throttle) => afterWrongPin(throttle, now), from);

test('four wrong PINs leave one try and no block', () => {
  expect(triesLeft(afterWrongPins(4))).toBe(1);
  expect(secondsBlocked(afterWrongPins(4), at(0))).toBe(0);
});

test('the fifth wrong PIN blocks for 30 seconds', () => {
  const seconds = [0, 1, 29.5, 30, 99].map((now) => secondsBlocked(afterWrongPins(5), at(now)));
  expect(seconds).toEqual([30, 29, 1, 0, 0]);
});

test('after a block there are five more tries', () => {
  expect(secondsBlocked(afterWrongPins(4, at(40), afterWrongPins(5)), at(40))).toBe(0);
  expect(secondsBlocked(afterWrongPins(5, at(40), afterWrongPins(5)), at(40))).toBe(30);
});

test('a clock set back neither lifts a block nor stretches it', () => {
  const aYearBack = -365 * 86_400;
  expect(secondsBlocked(afterWrongPins(5), at(aYearBack))).toBe(30);
  const corrected = withClockCorrected(afterWrongPins(5), at(aYearBack));
  expect(secondsBlocked(corrected, at(aYearBack + 29))).toBe(1);
  expect(secondsBlocked(corrected, at(aYearBack + 30))).toBe(0);
});

test('a steady clock needs no correction', () => {
  const blocked = afterWrongPins(5);
  for (const now of [0, 10, 60]) expect(withClockCorrected(blocked, at(now))).toBe(blocked);
});
