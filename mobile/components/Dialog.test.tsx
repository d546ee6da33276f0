import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderScreen } from '@/testing/renderScreen';
import { DateField } from './DateField';
import { Dialog } from './Dialog';
import { Select } from './Select';

test('the system Back closes a dialog without confirming it', () => {
  const [confirm, onClose] = [jest.fn(), jest.fn()];
  renderScreen(
    <Dialog visible title="End the day?" actions={[{ label: 'End', onPress: confirm }]} onClose={onClose} />,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(confirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'End' }));
  expect(confirm).toHaveBeenCalledTimes(1);
});

test('a long Select is searched without case or accents', () => {
  const onChange = jest.fn();
  const options = ['Hélène', ...'ABCDEFGHIJ'].map((label, value) => ({ label, value }));
  renderScreen(<Select label="Employee" options={options} value={undefined} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Employee, Choose…' }));
  fireEvent.changeText(screen.getByLabelText('Search'), ' HELE');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith(0);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a DateField speaks French, keeps to its range and gives YYYY-MM-DD', () => {
  const onChange = jest.fn();
  renderScreen(<DateField label="Date" value="2027-01-06" min="2027-01-05" onChange={onChange} />, { language: 'fr' });
  fireEvent.press(screen.getByRole('button', { name: 'Date, mercredi 6 janvier 2027' }));
  expect(screen.getByRole('button', { name: 'lundi 4 janvier 2027' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Mois précédent' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Mois suivant' }));
  fireEvent.press(screen.getByRole('button', { name: 'lundi 1er février 2027' }));
  expect(onChange).toHaveBeenCalledWith('2027-02-01');
});
