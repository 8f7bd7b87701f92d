import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';
import { ErrorScreen } from './ErrorScreen';
import { SwitchRow } from './ListRow';
import { SegmentedControl } from './SegmentedControl';
import { TextField } from './TextField';

describe('Button', () => {
  it('ignores a press while it is loading', async () => {
    const onPress = jest.fn();
    render(<Button label="Send" isLoading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('reveals a secure value on request', () => {
    render(<TextField label="Password" isSecure />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('shows the error in place of the hint', () => {
    render(<TextField label="Port" hint="Usually 993" error="Enter a number." />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
    expect(screen.queryByText('Usually 993')).toBeNull();
  });
});

it('SwitchRow reports the opposite value', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Show avatars" isOn onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Show avatars', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('SegmentedControl reports the pressed segment', () => {
  const onChange = jest.fn();
  const segments = ['SSL', 'STARTTLS'].map((value) => ({ value, label: value }));
  render(<SegmentedControl label="Security" segments={segments} value="SSL" onChange={onChange} />);

  fireEvent.press(screen.getByRole('tab', { name: 'STARTTLS', selected: false }));

  expect(onChange).toHaveBeenCalledWith('STARTTLS');
});

it('ErrorScreen offers a retry without any provider', () => {
  const onRetry = jest.fn();
  render(<ErrorScreen onRetry={onRetry} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRetry).toHaveBeenCalled();
});
