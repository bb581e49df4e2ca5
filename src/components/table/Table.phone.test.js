import assert from 'node:assert/strict';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Table from './Table';

const numbers = (length) => [...Array(length).keys()];
const COLUMNS = numbers(250).map((at) => ({
  id: `c${at}`,
  title: `Column ${at}`,
  text: (row) => `${row}/${at}`,
}));

const drawnOf = (...cells) => cells.filter((cell) => screen.queryByText(cell));

test('on a tablet, a large table draws only the cells in view', async () => {
  await render(<Table label='Numbers' rows={numbers(5000)} rowKey={String} columns={COLUMNS} />);
  assert.deepEqual(drawnOf('0/1', '0/100', '1000/1'), ['0/1']);
  await fireEvent.scroll(screen.getByText('0/1'), {
    nativeEvent: { contentOffset: { x: 0, y: 36_000 } },
  });
  assert.deepEqual(drawnOf('0/1', '0/100', '1000/1'), ['1000/1']);
});
