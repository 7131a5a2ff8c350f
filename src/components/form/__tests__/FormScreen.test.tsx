import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { fillField, pressButton } from '../../../../test/renderApp';
import { renderComponent } from '../../../../test/support/renderComponent';
import { createAmountSchema } from '../../../domain/fieldSchemas';
import { Text } from '../../Text';
import { FormScreen } from '../FormScreen';
import { NumberField } from '../NumberField';
import { useZodForm } from '../useZodForm';

const Stack = createStackNavigator();
const schema = z.object({ amount: createAmountSchema('.') });

function AmountForm({ onSave }: { onSave: (values: { amount: string }) => void }) {
  const form = useZodForm(schema, { amount: '' });
  return (
    <FormScreen form={form} title="Add" onSave={onSave}>
      <NumberField form={form} name="amount" label="Amount" kind="amount" />
    </FormScreen>
  );
}

function renderForm() {
  const onSave = jest.fn();
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List">{() => <Text>List</Text>}</Stack.Screen>
        <Stack.Screen name="Form">{() => <AmountForm onSave={onSave} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return onSave;
}

async function waitUntilFormIsClosed() {
  await waitFor(() => expect(screen.getByText('List')).toBeOnTheScreen());
}

describe('FormScreen', () => {
  it('saves once when Save is pressed twice', async () => {
    const onSave = renderForm();
    await fillField('Amount', '12.5');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilFormIsClosed();
    expect(onSave.mock.calls).toEqual([[{ amount: '12.50' }]]);
  });

  it('shows the error and does not save invalid input', async () => {
    const onSave = renderForm();
    await fillField('Amount', 'abc');
    await pressButton('Save');
    expect(await screen.findByRole('alert', { name: 'Enter a number' })).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  it('saves again after a failed save', async () => {
    const onSave = renderForm();
    onSave.mockImplementationOnce(() => {
      throw new Error('injected write failure');
    });
    await fillField('Amount', '12.5');
    await pressButton('Save');
    await screen.findByText(/^Could not save/);
    await pressButton('Save');
    await waitUntilFormIsClosed();
    expect(onSave).toHaveBeenCalledTimes(2);
  });

  it('closes without a question when nothing changed', async () => {
    renderForm();
    await pressButton('Close');
    expect(await screen.findByText('List')).toBeOnTheScreen();
  });

  it('keeps the input when the user declines to discard it', async () => {
    renderForm();
    await fillField('Amount', '12.50');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('12.50');
  });

  it('closes without saving when the user discards the input', async () => {
    const onSave = renderForm();
    await fillField('Amount', '12.5');
    await pressButton('Close');
    await pressButton('Discard');
    await waitUntilFormIsClosed();
    expect(onSave).not.toHaveBeenCalled();
  });
});

describe('NumberField', () => {
  it.each([
    ['1,250', '1250.00'],
    ['15,65', '15.65'],
    ['٤٠٫٥', '40.50'],
    ['1.255', '1.255'],
    ['abc', 'abc'],
  ])('shows the amount %s back as %s', async (text, expected) => {
    renderForm();
    await fillField('Amount', text);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expected);
  });
});
