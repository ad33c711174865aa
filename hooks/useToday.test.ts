import { act, renderHook } from '@testing-library/react-native';
import { useToday } from './useToday';

test('an open screen moves on at each midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 11, 31, 23, 59) });
  const { result } = renderHook(useToday);
  const after = (ms) => (act(() => jest.advanceTimersByTime(ms)), result.current);
  expect([59_000, 1000, 86_400_000].map(after)).toEqual(['2027-12-31', '2028-01-01', '2028-01-02']);
  jest.useRealTimers();
});
