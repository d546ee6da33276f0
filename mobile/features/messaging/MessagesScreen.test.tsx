import { act, fireEvent, screen } from '@testing-library/react-native';
import { openOfflineAccount, renderSignedIn } from '@/features/sync/testing/renderSignedIn';
import { MessagesScreen } from './MessagesScreen';

test('a message is queued once, exactly as typed, when Send is tapped twice', async () => {
  const account = await openOfflineAccount();
  await renderSignedIn(<MessagesScreen />, account, { language: 'fr' });
  fireEvent(screen.getByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });

  const text = 'Clé absente\n🔑 ';
  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));
  const send = screen.getByRole('button', { name: 'Envoyer' });
  await act(async () => [fireEvent.press(send), fireEvent.press(send)]);
  expect(account.queue.entries().map(({ op }) => op.payload.text)).toEqual([text]);
  expect(account.drafts.names()).toEqual([]);
});
