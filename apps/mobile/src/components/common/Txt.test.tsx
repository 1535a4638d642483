import { render, screen } from '@testing-library/react-native';
import { Txt } from './Txt';

test.each([
  ['\u2068נועה\u2069 owes $4.00', '\u200e\u2068נועה\u2069 owes $4.00'],
  ['שקשוקה', 'שקשוקה'],
  ['Sam owes $4.00', 'Sam owes $4.00'],
])('only English around a right-to-left name is held left to right: %s', (text, shown) => {
  render(<Txt testID="text">{text}</Txt>);
  expect(screen.getByTestId('text').children).toEqual([shown]);
});
