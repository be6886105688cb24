import { screen } from '@testing-library/react-native';
import type { TestOptions } from '@test/createTestServices';
import { addCard } from '@test/fixtures/cards';
import { fillField, openLink, press, renderApp, resumeOnDate } from '@test/renderApp';

async function openCardDetail(options: TestOptions = {}) {
  const services = await renderApp({
    ...options,
    seed: (stores) => addCard(stores, { id: 'summit' }),
  });
  await openLink(services, 'card/summit');
  return services;
}

function getStatusOption(name: string) {
  return screen.getByRole('radio', { name });
}

describe('the card detail', () => {
  it('undoes a tap on Paid', async () => {
    await openCardDetail();
    await press('Paid', 'radio');

    await press('Undo');

    expect(getStatusOption('Unpaid')).toBeChecked();
  });

  it('asks before Unpaid removes a payment', async () => {
    await openCardDetail();
    await press('Paid', 'radio');

    await press('Unpaid', 'radio');

    expect(
      screen.getByText(/the \$1,250\.00 logged for this statement is removed/),
    ).toBeOnTheScreen();
  });

  it('says that the minimum was on time when the rest is overdue', async () => {
    const services = await openCardDetail();
    await press('Min paid', 'radio');

    await resumeOnDate(services, '2027-01-16');

    expect(screen.getByText('Minimum paid on time, $1,215.00 carried')).toBeOnTheScreen();
  });

  it('follows an edited payment', async () => {
    await openCardDetail();
    await press('Paid', 'radio');
    await press(/Paid in full/);

    await fillField('Amount', '100');
    await press('Save');

    expect(getStatusOption('Min paid')).toBeChecked();
  });

  it('refuses a minimum above the statement balance', async () => {
    await openCardDetail();
    await press('Review');

    await fillField('Minimum due', '2000');
    await press('Confirm statement');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /cannot be more than the statement balance/,
    );
  });

  it('opens the Ledger from the purchases row', async () => {
    await openCardDetail();

    await press('Purchases in the Ledger');

    expect(screen.getByRole('tab', { name: 'Ledger' })).toBeSelected();
  });

  it('leaves no card after a confirmed delete', async () => {
    await openCardDetail();
    await press('Delete card');

    await press('Delete');

    expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
  });

  it('shows no amount in Privacy Mode', async () => {
    await openCardDetail({ settings: { privacyMode: true } });

    await press('Min paid', 'radio');

    expect(screen.queryByText(/\$/)).toBeNull();
  });
});

describe('the card form', () => {
  it('rejects a due day of 32 beside the field and keeps what was typed', async () => {
    await openCardDetail();
    await press('Edit');

    await fillField('Due day', '32');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a day from 1 to 31');
    expect(screen.getByLabelText('Due day')).toHaveDisplayValue('32');
  });

  it('previews the next due date with the reason for its shift', async () => {
    await openLink(await renderApp(), 'CardForm');

    await fillField('Statement day', '22');
    await fillField('Due day', '18');

    expect(screen.getByText('Next due Tue, Jan 19')).toBeOnTheScreen();
    expect(screen.getByText(/Moved from Jan 18, Martin Luther King Jr. Day/)).toBeOnTheScreen();
  });
});
