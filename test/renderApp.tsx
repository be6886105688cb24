import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { LINK_PREFIX } from '@/constants/links';
import type { IsoDate } from '@/domain/dates';
import { createStores } from '@/stores/createStores';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';
import type { TestStores } from './createTestStores';

interface RenderOptions extends TestOptions {
  /** Prepares data and fakes before the launch. */
  seed?: (stores: TestStores) => Promise<unknown>;
}

/** The tab navigator detaches the previous screen a few frames after a change. */
const TAB_TRANSITION_MS = 120;

/** Lets pending reads and writes finish, and then the timers that their renders start. */
export async function flushUpdates(): Promise<void> {
  await act(() => setTimeout(0));
  await act(() => setTimeout(0));
}

/** Launches the whole app on `services`. After an earlier launch, this is a restart. */
export async function launchApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  await flushUpdates();
}

/** Launches the whole app on real SQLite and fake device services, and returns those services. */
export async function renderApp({ seed, ...options }: RenderOptions = {}): Promise<TestServices> {
  const services = createTestServices(options);
  if (seed) await seed({ ...(await createStores(services)), services });
  await launchApp(services);
  return services;
}

export async function restartApp(services: TestServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

/** Opens a path such as `card/abc`, or a route name such as `LoanForm?kind=plan`, as a link does. */
export async function openLink(services: TestServices, path: string): Promise<void> {
  act(() => services.push.tap({ url: LINK_PREFIX + path }));
  await flushUpdates();
}

/** Moves the clock to `date` and returns the app to the foreground. */
export async function resumeOnDate(services: TestServices, date: IsoDate): Promise<void> {
  services.clock.setDate(date);
  act(() => services.activity.emitForeground());
  await flushUpdates();
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
  if (role === 'tab') await act(() => setTimeout(TAB_TRANSITION_MS));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
