import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Button } from '@/components/ui/button';
import { RecyclingList } from '@/components/ui/recycling-list';

function NameList({ names }: { names: string[] }) {
  return (
    <RecyclingList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function getCellLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (!element.props.onLayout && element.parent) element = element.parent;
  return element.props.onLayout;
}

test('a list accepts a layout event from before its row changed index', async () => {
  render(<NameList names={['Alder', 'Birch']} />);
  const onLayout = getCellLayoutHandler('Birch');
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

  await act(async () => screen.rerender(<NameList names={['Birch']} />));

  expect(() => onLayout(event)).not.toThrow();
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button loading label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
