import { screen, waitFor } from '@testing-library/react-native';
import type { TestServices } from '@test/createTestServices';
import { addRemindedCard, TEST_EMAIL } from '@test/fixtures/reminders';
import { fillField, openLink, press, renderApp } from '@test/renderApp';

let services: TestServices;

beforeEach(async () => {
  services = await renderApp({ seed: (stores) => addRemindedCard(stores) });
  await openLink(services, 'Account');
});

async function requestCode(address = TEST_EMAIL) {
  await fillField('Email', address);
  await press('Send code');
}

function enterCode(code = services.server.lastSignInCode?.code ?? '') {
  return fillField('6-digit code', code);
}

it('refuses text that is not an address', async () => {
  await requestCode('user@');

  expect(screen.getByText('Enter an address such as name@example.com')).toBeOnTheScreen();
});

it.each([
  ['unreachable', /Can’t reach the server/],
  ['rateLimited', /Too many tries/],
] as const)('keeps the address and explains a request that fails as %s', async (kind, message) => {
  services.server.failure = kind;

  await requestCode();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
});

it('says that a code is wrong', async () => {
  await requestCode();

  await enterCode('000000');

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
});

it('signs in with a new code after one has expired', async () => {
  await requestCode(' User@Example.com ');
  services.server.lastSignInCode = null;
  await enterCode('123456');
  expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();

  await press('Send a new code');
  await enterCode();

  expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
});

it('uploads existing reminders only once the user asks for them by email', async () => {
  await requestCode();
  await enterCode();
  expect(services.server.reminderUpload?.rows).toEqual([]);

  await press('Email them all');

  await waitFor(() => expect(services.server.reminderUpload?.rows).toHaveLength(13));
});
