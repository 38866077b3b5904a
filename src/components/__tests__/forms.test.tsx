import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { parseFields } from '../../domain/forms';
import { parsePositiveAmount } from '../../domain/money/parseAmount';
import { useAction } from '../../hooks/useAction';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useParsedForm } from '../../hooks/useParsedForm';
import { Button, FormChoiceField, FormHeroAmountField, Header, LeaveConfirmationSheet, Screen, Text } from '..';
import { pressButton, renderComponent } from './renderComponent';

const Stack = createNativeStackNavigator();
const ACCOUNT_OPTIONS = [
  { value: 'cash', label: 'Cash' },
  { value: 'visa', label: 'Visa' },
];

function Editor({ onSave }: { onSave(values: object): Promise<void> }) {
  const { control, formState, submitFields } = useParsedForm({ amount: '', account: 'cash' }, (values) => {
    parseFields({ amount: () => parsePositiveAmount(values.amount, 'GBP', '.') });
    return values;
  });
  const confirmation = useLeaveConfirmation(formState.isDirty);
  const save = useAction(() =>
    submitFields(async (values) => {
      await onSave(values);
      confirmation.leaveScreen();
    }),
  );
  return (
    <Screen header={<Header title="Editor" />} footer={<Button label="Save" onPress={save.run} />}>
      <FormHeroAmountField control={control} name="amount" label="Amount" currency="GBP" />
      <FormChoiceField control={control} name="account" label="Account" options={ACCOUNT_OPTIONS} />
      <LeaveConfirmationSheet confirmation={confirmation} />
    </Screen>
  );
}

async function renderEditedForm(amount: string, onSave = jest.fn()) {
  await renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => <Text>Home</Text>}</Stack.Screen>
        <Stack.Screen name="Editor">{() => <Editor onSave={onSave} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), amount);
  return onSave;
}

it('saves once for two taps in one event batch', async () => {
  const onSave = await renderEditedForm('40');
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onSave).toHaveBeenCalledTimes(1);
});

it('saves the option chosen in a picker', async () => {
  const onSave = await renderEditedForm('40');

  await pressButton('Account, Cash');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Visa' }));
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ amount: '40', account: 'visa' });
});

it('names the cause of an invalid amount and keeps the text', async () => {
  await renderEditedForm('4.1234');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'GBP amounts have at most 2 decimals.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4.1234');
});

it('shows a failed save as a toast', async () => {
  await renderEditedForm('40', jest.fn().mockRejectedValue(new Error('Disk full')));

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /Disk full/ })).toBeOnTheScreen();
});

it('leaves without asking after a save', async () => {
  await renderEditedForm('40');

  await pressButton('Save');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('keeps an edited form when the user cancels leaving', async () => {
  await renderEditedForm('40');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
});

it('leaves an edited form when the user discards it', async () => {
  await renderEditedForm('40');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
