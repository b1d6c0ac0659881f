import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Input } from './Input';

function renderFocusedInput() {
  const setSelection = jest.fn();
  render(<Input aria-label="Length" value="25.5" selectTextOnFocus />);
  fireEvent(screen.getByLabelText('Length'), 'focus', { currentTarget: { setSelection } });
  return { setSelection };
}

describe('Input with selectTextOnFocus', () => {
  it('selects its text explicitly on iOS only', () => {
    const { setSelection } = renderFocusedInput();

    expect(setSelection.mock.calls).toEqual(Platform.select({ ios: [[0, 4]], android: [] }));
  });

  it('disables the native selection while it is focused', () => {
    renderFocusedInput();

    expect(screen.getByLabelText('Length')).toHaveProp('selectTextOnFocus', false);
  });

  it('enables the native selection again on blur', () => {
    renderFocusedInput();

    fireEvent(screen.getByLabelText('Length'), 'blur');

    expect(screen.getByLabelText('Length')).toHaveProp('selectTextOnFocus', true);
  });
});
