import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { useToast } from '../../hooks/useToast';
import { Button, ChoiceField, CurrencyPicker, MultiPickerSheet, Sheet } from '..';
import { pressButton, renderComponent } from './renderComponent';

const OPTIONS = [
  { value: 'home', label: 'Home' },
  { value: 'travel', label: 'Travel' },
];

function FilterSheet({ onUndo = jest.fn() }) {
  const [category, setCategory] = useState('home');
  const showToast = useToast();
  return (
    <Sheet isOpen title="Filters" onClose={jest.fn()}>
      <ChoiceField label="Category" options={OPTIONS} value={category} onChange={setCategory} />
      <Button
        label="Reset"
        onPress={() => showToast({ message: 'Cleared', action: { label: 'Undo', onPress: onUndo } })}
      />
    </Sheet>
  );
}

it('exposes only the top sheet to screen readers', async () => {
  await renderComponent(<FilterSheet />);

  await pressButton('Category, Home');

  expect(screen.getByRole('heading')).toHaveTextContent('Category');
});

it('returns to the outer sheet with the choice made in a nested one', async () => {
  await renderComponent(<FilterSheet />);

  await pressButton('Category, Home');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Travel' }));

  expect(screen.getByRole('button', { name: 'Category, Travel' })).toBeOnTheScreen();
});

it("runs a toast's action above an open sheet", async () => {
  const onUndo = jest.fn();
  await renderComponent(<FilterSheet onUndo={onUndo} />);

  await pressButton('Reset');
  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it("reports the failure of a toast's action", async () => {
  await renderComponent(<FilterSheet onUndo={jest.fn().mockRejectedValue(new Error('Disk full'))} />);

  await pressButton('Reset');
  await pressButton('Undo');

  expect(screen.getByRole('alert', { name: /Disk full/ })).toBeOnTheScreen();
});

it('adds an option to a multiple selection', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <MultiPickerSheet
      isOpen
      title="Tags"
      options={OPTIONS}
      values={['home']}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Travel', checked: false }));

  expect(onChange).toHaveBeenCalledWith(['home', 'travel']);
});

describe('CurrencyPicker', () => {
  beforeEach(() =>
    renderComponent(<CurrencyPicker isOpen suggestedCurrencies={['VND']} onSelect={jest.fn()} onClose={jest.fn()} />),
  );

  it('lists a suggested currency first', () => {
    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/VND/);
  });

  it('finds a currency by its name without accents', async () => {
    await fireEventAsync.changeText(screen.getByLabelText('Search currencies'), 'icelandic krona');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/ISK/);
  });
});
