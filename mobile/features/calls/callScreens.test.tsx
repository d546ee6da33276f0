import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { showToast } from '@/components/showToast';
import { openOfflineAccount, renderSignedIn } from '@/features/sync/testing/renderSignedIn';
import { CallScreen } from './CallScreen';
import { TimeReviewScreen } from './review/TimeReviewScreen';
import { SignOffScreen } from './signOff/SignOffScreen';
import { NewCallScreen } from './start/NewCallScreen';

jest.mock('@/services/signature/loadInk', () => ({ loadInk: async () => ({ Ink: () => null }) }));

const id = '00000000-0000-4000-8000-0000000000c1';
const button = (name) => screen.getByRole('button', { name });
const press = (name) => act(async () => fireEvent.press(button(name)));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const layOut = (view, width, height) =>
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
const callOf = (account) => account.work.days()[0].calls[0];

async function show(ui, account) {
  const view = renderSignedIn(ui, account, { params: { id } });
  await screen.findAllByRole('heading');
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  return view;
}

async function accountInCall({ finished = false } = {}) {
  const account = await openOfflineAccount();
  await account.work.startWorkday();
  await account.work.startCall({
    callId: id,
    clientName: 'Cabinet Morel',
    tasks: [{ id: 'bins', title: 'Empty the bins' }],
  });
  account.device.pass(50 * 60_000);
  if (finished) await account.work.finishCall(id);
  return account;
}

test('Start waits for a name, and starts the workday too when there is none', async () => {
  const account = await openOfflineAccount();
  await show(<NewCallScreen />, account);
  expect(button('Start workday and call')).toBeDisabled();
  await act(async () => fireEvent(screen.getByLabelText('Client name'), 'blur'));
  expect(screen.getByText('Enter the client’s name')).toBeVisible();

  await type('Client name', ' Garage Perrin ');
  await press('Start workday and call');
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/call/${callOf(account).id}`));
  expect(callOf(account).clientName).toBe('Garage Perrin');
  expect(account.drafts.names()).toEqual([]);
});

test('Call detail ticks a task, and Finish work keeps the comment being written', async () => {
  const account = await accountInCall();
  await show(<CallScreen />, account);
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Empty the bins' })));
  expect(screen.getByText('1 of 1 done')).toBeVisible();

  await type('Add a comment', 'Bin store is locked');
  await press('Finish work');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Finish work' })[1]));
  await waitFor(() => expect(router.push).toHaveBeenCalledWith(`/call/${id}/review`));
  expect(callOf(account)).toMatchObject({ computedMinutes: 50, comments: [{ text: 'Bin store is locked' }] });
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('a finish that cannot be stored says so in its dialog, and changes nothing', async () => {
  const account = await accountInCall();
  await show(<CallScreen />, account);
  account.device.storage.isFull = true;
  await press('Finish work');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Finish work' })[1]));
  expect(await screen.findByRole('alert')).toBeVisible();
  expect(callOf(account).status).toBe('in_progress');
  expect(router.push).not.toHaveBeenCalled();
});

test('Time review keeps an adjustment across Back, and needs its reason', async () => {
  const account = await accountInCall({ finished: true });
  const first = await show(<TimeReviewScreen />, account);
  await type('Time worked', '1h30');
  first.unmount();
  await show(<TimeReviewScreen />, account);
  expect(screen.getByText('40 min more than recorded')).toBeVisible();
  expect(button('Continue')).toBeDisabled();

  await type('Reason for the change', 'Extra floor');
  await press('Continue');
  await waitFor(() => expect(callOf(account)).toMatchObject({ adjustedMinutes: 90, adjustReason: 'Extra floor' }));
});

test('Sign-off takes a drawn signature, and shows the client no notice meanwhile', async () => {
  const account = await accountInCall({ finished: true });
  await show(<SignOffScreen />, account);
  layOut(screen.getByLabelText('Feedback (optional)'), 390, 680);
  layOut(await screen.findByLabelText('Signature pad'), 350, 200);
  await act(async () => showToast({ text: 'New assignment: Garage Perrin' }));
  expect(screen.queryByText(/Garage Perrin/)).toBeNull();

  const moves = Array.from({ length: 30 }, (_, index) => ({ x: 10 + index * 10, y: 100 }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature'), moves));
  fireEvent.press(screen.getByRole('radio', { name: '4 stars out of 5' }));
  await press('Validate');
  await press('Validate anyway');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/today'));
  expect(callOf(account)).toMatchObject({ status: 'validated', rating: 4 });
  expect(account.drafts.names()).toEqual([]);
});
