import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/ui/ListCell';
import { Text } from '@/components/ui/Text';
import { FontScaleOverride } from '@/hooks/useFontScale';
import { appendDirectionMark } from '@/lib/direction-mark';

test.each([
  ['passes on a layout event', false, 1],
  ['drops a layout event that arrives after its removal', true, 0],
])('a list cell %s', async (_behaviour, isRemoved, expectedCallCount) => {
  const onLayout = jest.fn();
  await render(<ListCell testID="cell" onLayout={onLayout} />);
  const emitLayout = screen.getByTestId('cell').props.onLayout;
  if (isRemoved) await screen.unmount();

  emitLayout({ nativeEvent: { layout: { width: 1, height: 1 } } });

  expect(onLayout).toHaveBeenCalledTimes(expectedCallCount);
});

test("an overridden font scale stops at the text's own limit", async () => {
  await render(
    <FontScaleOverride value={3}>
      <Text maxFontSizeMultiplier={2}>Subuh</Text>
    </FontScaleOverride>,
  );

  expect(screen.getByText('Subuh')).toHaveStyle({ fontSize: 34, lineHeight: 44 });
});

test.each([
  ['Malay in Arabic', 'Sila hadir.', 'rtl', 'Sila hadir.\u200E'],
  ['Arabic in Malay', 'السلام عليكم.', 'ltr', 'السلام عليكم.\u200F'],
  ['Arabic that ends in a Latin word', 'اضغط Enter.', 'rtl', 'اضغط Enter.'],
  ['Arabic that starts with a Latin word', 'Tabuh مجاني.', 'rtl', 'Tabuh مجاني.'],
] as const)('the full stop of %s stays at its end', (_name, text, direction, expected) => {
  expect(appendDirectionMark(text, direction)).toBe(expected);
});
