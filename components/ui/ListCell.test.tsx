import { fireEvent, render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

function layOut(message) {
  const onLayout = () => {
    throw new Error(message);
  };
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return () => fireEvent(screen.getByTestId('cell'), 'layout', {});
}

test('a size that arrives for a removed row is dropped, and no other error is', () => {
  expect(layOut('index out of bounds, not enough layouts')).not.toThrow();
  expect(layOut('something else')).toThrow('something else');
});
