import { act, screen, waitFor } from '@testing-library/react-native';
import type { TestServices } from '@test/createTestServices';
import { addCard } from '@test/fixtures/cards';
import { addRemindedCard } from '@test/fixtures/reminders';
import { fillField, flushUpdates, openLink, press, renderApp } from '@test/renderApp';

const PAID_CYCLE_ID = 'reminder-2027-01-12';

function renderWithReminder() {
  return renderApp({ seed: (stores) => addRemindedCard(stores, {}, { id: 'visa' }) });
}

function waitUntilScheduled({ push }: TestServices, id: string) {
  return waitFor(() => expect(push.scheduled.has(id)).toBe(true));
}

async function saveNewCard(name: string) {
  await fillField('Name', name);
  await fillField('Credit limit', '2000');
  await fillField('Balance', '300');
  await fillField('Minimum due', '25');
  await fillField('Statement day', '20');
  await fillField('Due day', '15');
  await press('Save');
}

it('acceptance check 5: marking a card paid cancels its scheduled notification', async () => {
  const services = await renderWithReminder();
  await waitUntilScheduled(services, PAID_CYCLE_ID);

  await openLink(services, 'card/visa');
  await press(/^Paid/, 'radio');

  await waitFor(() => expect(services.push.scheduled.has(PAID_CYCLE_ID)).toBe(false));
});

it('acceptance check 6: at three cards + opens Plans, and after buying Pro a fourth saves', async () => {
  await renderApp({
    async seed(stores) {
      for (const name of ['First', 'Second', 'Third']) await addCard(stores, { name });
    },
  });
  await press('Debts', 'tab');

  await press('Add card');
  expect(screen.getByText('You have reached your card limit')).toBeOnTheScreen();

  await press('Choose Pro');
  await saveNewCard('Fourth');

  expect(await screen.findByRole('button', { name: /Fourth/ })).toBeOnTheScreen();
});

it('logs the payment from a notification’s Mark paid action', async () => {
  const services = await renderWithReminder();
  await waitUntilScheduled(services, PAID_CYCLE_ID);
  services.push.fireDue(new Date(2027, 0, 12, 9));

  act(() => services.push.delivered.forEach(({ body }) => services.push.tap(body, 'markPaid')));
  await flushUpdates();

  expect(await screen.findByRole('radio', { name: /^Paid/, checked: true })).toBeOnTheScreen();
});

it('keeps the reminder and links to Settings when the permission is denied', async () => {
  const services = await renderApp();
  services.push.permission = 'undetermined';
  services.push.promptAnswer = 'denied';
  await openLink(services, 'CardForm');
  await saveNewCard('Summit Visa');

  await press('Continue');
  await openLink(services, 'reminders');
  await press('Settings');

  expect(screen.getAllByText('$300.00 due on Fri, Jan 15')).toHaveLength(2);
  expect(services.push.settingsOpenCount).toBe(1);
});

it('refuses a repeat of more than 90 days', async () => {
  const services = await renderWithReminder();
  await openLink(services, 'reminders?view=items');
  await press(/Summit Visa/);

  await fillField('Repeat every (days)', '91');
  await press('Save');

  expect(screen.getByText('Enter 1 to 90 days, or leave it empty')).toBeOnTheScreen();
});

it('turns a reminder off although its hidden fields were invalid', async () => {
  const services = await renderWithReminder();
  await openLink(services, 'reminders?view=items');
  await press(/Summit Visa/);

  await fillField('Repeat every (days)', '91');
  await press(/Remind me/, 'switch');
  await press('Save');

  expect(screen.getByText('0 of 10 in use')).toBeOnTheScreen();
});
