import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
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

/** React Native's mock ends each native animation after this time. */
const ANIMATION_DURATION_MS = 16;

/** The tab navigator updates its state this long after its animation has ended. */
const TAB_DETACH_DELAY_MS = 32;

/** Timers of equal length fire in order, so these waits outlast the app's on a machine of any speed. */
async function finishAnimations(): Promise<void> {
  const { startAnimatingNode } = NativeModules.NativeAnimatedModule;
  while (startAnimatingNode.mock.calls.length > 0) {
    startAnimatingNode.mockClear();
    await act(async () => {
      await setTimeout(ANIMATION_DURATION_MS);
      await setTimeout(TAB_DETACH_DELAY_MS);
    });
  }
}

/** Lets pending reads and writes finish, and then the timers and animations that they start. */
export async function flushUpdates(): Promise<void> {
  await act(() => setTimeout(0));
  await act(() => setTimeout(0));
  await finishAnimations();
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
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
