import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { SETTINGS_KEY } from '@/stores/settings/settingsStore';
import { createTestServices } from './createTestServices';
import { createBackupText } from './fixtures/backup';
import { addCard } from './fixtures/cards';
import { flushUpdates, launchApp, openLink, press, renderApp, restartApp } from './renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

const RECOVERY_TITLE = 'Your data could not be opened';

async function renderUnreadableDatabase() {
  return renderApp({
    async seed(stores) {
      await addCard(stores, { name: 'Stored card' });
      stores.services.databaseFile.failsToOpen = true;
    },
  });
}

async function restoreCardBackup(services) {
  const text = await createBackupText((stores) => addCard(stores, { name: 'Restored card' }));
  services.filePicker.setFile('duemap-backup.json', text);
  await press(/^Restore a backup/);
  await press('Replace and restore');
}

async function deleteAllData() {
  await press('More', 'tab');
  await press('Delete all data');
  await press('Delete everything');
}

async function seedSignedInUser(stores) {
  await addCard(stores, { name: 'Stored card' });
  stores.services.server.session = { userId: 'user-1', email: 'user@example.com' };
}

describe('recovery', () => {
  it('replaces the app when the database does not open', async () => {
    await renderUnreadableDatabase();

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  });

  it('opens the untouched data on a successful retry', async () => {
    const services = await renderUnreadableDatabase();
    services.databaseFile.failsToOpen = false;

    await press('Retry');

    expect(await screen.findAllByText(/Stored card/)).not.toHaveLength(0);
  });

  it('restores a backup over the unreadable database', async () => {
    const services = await renderUnreadableDatabase();

    await restoreCardBackup(services);

    expect(await screen.findAllByText(/Restored card/)).not.toHaveLength(0);
  });

  it('keeps unreadable settings until the user resets them', async () => {
    const services = createTestServices();
    services.keyValueStore.items.set(SETTINGS_KEY, '{"language":');

    await launchApp(services);

    expect(screen.getByText('Your settings could not be read')).toBeOnTheScreen();
    expect(services.keyValueStore.items.get(SETTINGS_KEY)).toBe('{"language":');
  });
});

describe('backup', () => {
  it('restores from the first run', async () => {
    const services = await renderApp({ settings: null });
    await press('Get started');

    await restoreCardBackup(services);

    expect(await screen.findAllByText(/Restored card/)).not.toHaveLength(0);
  });

  it('shows when the last one was made', async () => {
    await openLink(await renderApp(), 'Backup');

    await press('Back up now');

    expect(screen.getByText('Last backup Jan 12, 2027')).toBeOnTheScreen();
  });

  it('shows an error on a full disk', async () => {
    const services = await renderApp();
    await openLink(services, 'Backup');
    services.mediaStore.isDiskFull = true;

    await press('Back up now');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('returns to a first run with no records', async () => {
    await renderApp({ seed: seedSignedInUser });

    await deleteAllData();
    await press('Get started');
    await press('Start empty');

    expect(screen.getByText('No cards yet')).toBeOnTheScreen();
  });

  it('cancels the notifications and deletes the account', async () => {
    const services = await renderApp({ seed: seedSignedInUser });
    await services.push.scheduleLocal('pending', new Date(2030, 0), {
      title: '',
      text: '',
      url: '',
    });

    await deleteAllData();

    expect([services.push.scheduled.size, services.server.session]).toEqual([0, null]);
  });

  it('says what remains on the server while offline, across a restart', async () => {
    const services = await renderApp({ seed: seedSignedInUser });
    services.server.failure = 'unreachable';

    await deleteAllData();
    await restartApp(services);

    expect(screen.getByText(/still on our server/)).toBeOnTheScreen();
  });

  it('deletes the account when the network returns', async () => {
    const services = await renderApp({ seed: seedSignedInUser });
    services.server.failure = 'unreachable';
    await deleteAllData();

    services.server.failure = null;
    act(() => services.activity.emitReconnect());
    await flushUpdates();

    expect(services.server.session).toBeNull();
  });
});

it('opens the link that launched the app, but not again after a restart', async () => {
  Linking.getLinkingURL.mockReturnValue('duemap://Backup');
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  const services = await renderApp();
  expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();

  await restartApp(services);

  expect(screen.queryByRole('button', { name: 'Back up now' })).toBeNull();
});
