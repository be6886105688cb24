import { screen } from '@testing-library/react-native';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addTransaction } from '@test/fixtures/ledger';
import { openLink, press, renderApp, resumeOnDate } from '@test/renderApp';
import { startDemo } from '@/stores/demo/demoActions';

async function openInsights(options) {
  const services = await renderApp(options);
  await openLink(services, 'Insights');
  return services;
}

it('has no score without data', async () => {
  await openInsights();

  expect(await screen.findByRole('img', { name: 'No financial health score yet' })).toBeVisible();
});

it('rescales the score over the factors that have data', async () => {
  await openInsights({ seed: addCard });

  expect(await screen.findByRole('img', { name: /score: 85 out of 100/ })).toBeVisible();
  expect(screen.getByText('42.5 of the 50 points that have data, scaled to 100.')).toBeVisible();
});

it('shows the spending of an earlier month', async () => {
  await openInsights({
    async seed(stores) {
      await addAccount(stores);
      await addTransaction(stores, { date: '2026-12-10', amount: 25_00 });
    },
  });

  await press('Previous month');

  expect(await screen.findByRole('img', { name: 'Spending of $25.00: Food 100%' })).toBeVisible();
});

it('compares the net worth with the first recorded month', async () => {
  const services = await openInsights({ seed: addAccount });

  await resumeOnDate(services, '2027-03-01');

  expect(await screen.findByText('$0 in 2 months')).toBeVisible();
});

it('masks every amount, in texts and labels, in Privacy Mode', async () => {
  await openInsights({ seed: startDemo, settings: { privacyMode: true } });
  await screen.findByText('Savings goals');

  expect(screen.queryByText(/\$/)).toBeNull();
  expect(screen.queryByLabelText(/\$/)).toBeNull();
});
