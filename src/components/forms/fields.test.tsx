import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { flushUpdates } from '~/test/components/flushUpdates';
import { renderComponent } from '~/test/components/renderComponent';
import { Button } from '../controls/Button';
import { useCurrencyOptions } from '../pickers/directoryOptions';
import { AmountField } from './AmountField';
import { createAmountSchema } from './amountSchema';
import { DateTimeField } from './DateTimeField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';
import { useZodForm } from './useZodForm';

const DEFAULT_VALUES = { name: 'Rent', amount: '10', currency: 'EGP', date: '' };
const saveValues = jest.fn();

function createSchema({ currency }: typeof DEFAULT_VALUES) {
  return z.object({
    name: z.string().trim().min(1),
    amount: createAmountSchema(currency),
    currency: z.string(),
    date: z.string(),
  });
}

function BillForm() {
  const { control, handleSubmit } = useZodForm(createSchema, DEFAULT_VALUES);
  return (
    <>
      <TextField control={control} name="name" label="Name" />
      <AmountField control={control} name="amount" label="Amount" currency="EGP" />
      <SelectField control={control} name="currency" label="Currency" options={useCurrencyOptions()} />
      <DateTimeField control={control} name="date" mode="date" label="Date" />
      <Button label="Save" onPress={handleSubmit((values) => saveValues(values))} />
    </>
  );
}

async function submitForm() {
  fireEvent.press(screen.getByText('Save'));
  await flushUpdates();
}

beforeEach(() => saveValues.mockClear());

test('submits Arabic-Indic digits as minor units', async () => {
  await renderComponent(<BillForm />);

  fireEvent.changeText(screen.getByLabelText('Amount'), '٤٥٫٥');
  await submitForm();

  expect(saveValues).toHaveBeenCalledWith(expect.objectContaining({ amount: 4550 }));
});

test('keeps a malformed amount and shows its error in the app language', async () => {
  const { t } = await renderComponent(<BillForm />, { language: 'ar' });

  fireEvent.changeText(screen.getByLabelText('Amount'), '4..5');
  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent(t('common.errors.amount.malformed'));
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4..5');
});

test('states how an amount with a comma is read', async () => {
  await renderComponent(<BillForm />);

  fireEvent.changeText(screen.getByLabelText('Amount'), '12,5');

  expect(await screen.findByText('Read as 12.50')).toBeOnTheScreen();
});

test('replaces the default zod message of a blank field', async () => {
  const { t } = await renderComponent(<BillForm />);

  fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent(t('common.errors.required'));
});

test('parses the amount in a currency found by search', async () => {
  await renderComponent(<BillForm />);

  fireEvent.press(screen.getByLabelText(/^Currency/));
  fireEvent.changeText(screen.getByLabelText('Search'), 'kuwait');
  fireEvent.press(screen.getByText('KWD'));
  await submitForm();

  expect(saveValues).toHaveBeenCalledWith(expect.objectContaining({ amount: 10_000, currency: 'KWD' }));
});

test('submits the date chosen in the system picker', async () => {
  const { services } = await renderComponent(<BillForm />);

  fireEvent.press(screen.getByLabelText('Date: Choose'));
  act(() => services.datePicker.selectValue('2027-02-01'));
  await submitForm();

  expect(saveValues).toHaveBeenCalledWith(expect.objectContaining({ date: '2027-02-01' }));
});
