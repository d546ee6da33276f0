import { emailSchema } from '@domain/accounts/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { fr } from '@/features/errors/texts';
import { renderScreen } from '@/testing/renderScreen';
import { ControlledTextField } from './ControlledTextField';

const type = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('E-mail'), text));

function Form({ rule }) {
  const { control } = useForm({ resolver: zodResolver(z.object({ email: rule })), mode: 'onChange' });
  return <ControlledTextField control={control} name="email" label="E-mail" hint="Adresse professionnelle" />;
}

test('a broken rule replaces the hint with its translated error, until it is mended', async () => {
  renderScreen(<Form rule={emailSchema} />, { language: 'fr' });
  await type('amina');
  expect(screen.getByRole('alert')).toHaveTextContent(fr.email_invalid);
  expect(screen.queryByText('Adresse professionnelle')).toBeNull();

  await type('amina@example.com');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByText('Adresse professionnelle')).toBeVisible();
});

test('a message that is no code never reaches the screen', async () => {
  renderScreen(<Form rule={z.string().min(3)} />, { language: 'fr' });
  await type('a');
  expect(screen.getByRole('alert')).toHaveTextContent('Vérifiez cette valeur');
});
