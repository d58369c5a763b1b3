import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { PasswordField } from './PasswordField';

describe('PasswordField', () => {
  it('masks the password at first', () => {
    renderComponent(<PasswordField label="Password" />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals the password on request', () => {
    renderComponent(<PasswordField label="Password" />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
