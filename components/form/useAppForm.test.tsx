import { act, fireEvent, screen } from '@testing-library/react-native';

import { validateName } from '@/domain/names';
import { getMetricInputRules, validateNumberInput } from '@/domain/numberInput';
import type { Locale } from '@/domain/teams/types';
import { renderComponent } from '@/test/app/renderComponent';

import { useAppForm } from './useAppForm';

const LIMIT_RULES = getMetricInputRules('airTempC');

function LimitForm({ onSubmit }: { onSubmit: (values: object) => unknown }) {
  const form = useAppForm({
    defaultValues: { name: '', limit: '32', enabled: false },
    onSubmit: ({ value }) => onSubmit(value),
  });
  return (
    <form.AppForm>
      <form.AppField name="name" validators={{ onChange: ({ value }) => validateName(value) }}>
        {(field) => <field.TextField label="Name" />}
      </form.AppField>
      <form.AppField
        name="limit"
        validators={{ onChange: ({ value }) => validateNumberInput(value, LIMIT_RULES) }}
      >
        {(field) => <field.NumberField label="Limit" rules={LIMIT_RULES} submitOnReturn />}
      </form.AppField>
      <form.AppField name="enabled">{(field) => <field.ToggleRow label="Enabled" />}</form.AppField>
      <form.SubmitButton label="Save" />
    </form.AppForm>
  );
}

function renderForm(locale?: Locale) {
  const onSubmit = jest.fn();
  renderComponent(<LimitForm onSubmit={onSubmit} />, locale);
  return onSubmit;
}

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const getErrorTexts = () => screen.queryAllByRole('alert').map(({ props }) => props.children);

async function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('button', { name: 'Save', busy: false });
}

describe('useAppForm', () => {
  it('submits the edited values', async () => {
    const onSubmit = renderForm();
    typeText('Name', 'Heat');
    fireEvent.press(screen.getByRole('switch', { name: 'Enabled' }));

    await submitForm();

    expect(onSubmit).toHaveBeenCalledWith({ name: 'Heat', limit: '32', enabled: true });
  });

  it('does not submit invalid values', async () => {
    const onSubmit = renderForm();

    await submitForm();

    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('shows no error while the user is still typing', () => {
    renderForm();

    typeText('Limit', '-');

    expect(getErrorTexts()).toEqual([]);
  });

  it('shows the error when the user leaves an edited field', () => {
    renderForm();
    typeText('Limit', '71');

    fireEvent(screen.getByLabelText('Limit'), 'blur');

    expect(getErrorTexts()).toEqual(['Enter a number from −20\u00A0to\u00A070.']);
  });

  it('shows the errors of all fields on the first attempt to submit', async () => {
    renderForm();
    typeText('Limit', '');

    await submitForm();

    expect(getErrorTexts()).toEqual(['Enter a name.', 'Enter a number.']);
  });

  it('clears an error as soon as the value is corrected', async () => {
    renderForm();
    await submitForm();

    typeText('Name', 'Heat');

    expect(getErrorTexts()).toEqual([]);
  });

  it('translates errors into Thai', async () => {
    renderForm('th');

    await submitForm();

    expect(getErrorTexts()).toEqual(['โปรดกรอกชื่อ']);
  });

  it('submits once when the return key is pressed twice', async () => {
    const onSubmit = renderForm();
    typeText('Name', 'Heat');

    await act(async () => {
      fireEvent(screen.getByLabelText('Limit'), 'submitEditing');
      fireEvent(screen.getByLabelText('Limit'), 'submitEditing');
    });

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});
