import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { SESSION_KEY } from '@/lib/account/lifecycle';
import { enqueueStorageOperation } from '@/lib/account/storage';
import { AdaptersContext } from '@/lib/adapters/context';
import { http } from '@/lib/api/http';
import { checkReachability } from '@/lib/api/reachability';
import type { User } from '@/lib/api/schema';
import { setAppearance } from '@/lib/stores/appearance';
import { setOffline } from '@/lib/stores/connectivity';
import { endSession, startActing, useSessionStore } from '@/lib/stores/session';

import { createTestAdapters, device, resetDevice } from './adapters';
import { agentUsers } from './api/routes/profile';
import { setServerReachable, startApiServer, stopApiServer } from './api/server';
import { createSession } from './api/sessions';
import { buildUser } from './builders';

interface LaunchOptions {
  url?: string;
  /** Runs while the app is closed, for example to alter what it has stored. */
  beforeLaunch?: () => Promise<void>;
  /** Extra routes by file name, such as `(agent)/example`, to test a component by itself. */
  routes?: Record<string, () => ReactElement | null>;
}

interface RenderOptions extends LaunchOptions {
  /** The user of the stored session: an agent by default, or null for none. */
  user?: User | null;
  /** The agent that `user`, an operator, acts for. */
  actingAgent?: User;
}

const DEFAULT_TIMEOUT_MS = http.defaults.timeout;

let apiUrl: string;
let requestController: AbortController;
let app: ReturnType<typeof renderRouter>;

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  // Responses arrive over real sockets at any moment, so updates outside act() are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  requestController = new AbortController();
  http.defaults.signal = requestController.signal;
  apiUrl = await startApiServer();
});

// Testing Library's own hook, registered on import, has unmounted the app by now.
afterEach(async () => {
  // A request left in flight would fail during the next test, and turn that one offline.
  requestController.abort();
  resetMemoryState();
  setAppearance('system');
  http.defaults.timeout = DEFAULT_TIMEOUT_MS;
  await stopApiServer();
  await enqueueStorageOperation(() => AsyncStorage.clear());
  resetDevice();
});

function resetMemoryState() {
  endSession();
  setOffline(false);
}

/** expo-router's queue is module state, and keeps the actions of an unmounted app until a mount. */
function discardQueuedNavigation() {
  renderRouter({ index: () => null, '+not-found': () => null }).unmount();
}

async function launchApp({ url = '/', routes = {}, beforeLaunch }: LaunchOptions) {
  const adapters = createTestAdapters(apiUrl);
  resetMemoryState();
  await beforeLaunch?.();
  discardQueuedNavigation();
  jest.mocked(hideSplashScreen).mockClear();
  app = renderRouter(
    { appDir: 'app', overrides: routes },
    {
      initialUrl: url,
      wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
    },
  );
  // renderRouter installs fake timers, which would stall real sockets.
  jest.useRealTimers();
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled(), { timeout: 120_000 });
}

/** Cold-starts the whole app at `url`, against the in-memory API. */
export async function renderApp({
  actingAgent,
  user = buildUser({ role: actingAgent ? 'operator' : 'agent' }),
  url,
  routes,
}: RenderOptions = {}) {
  if (user) device.secureItems.set(SESSION_KEY, JSON.stringify(createSession(user)));
  await launchApp({
    url,
    routes,
    beforeLaunch: async () => {
      if (actingAgent) startActingOnRestore(actingAgent);
    },
  });
}

/** Acting is not stored, so it starts when the session is restored, before any route renders. */
function startActingOnRestore(agent: User) {
  agentUsers.push(agent);
  const unsubscribe = useSessionStore.subscribe(() => {
    unsubscribe();
    startActing(agent);
  });
}

/** Closes the app and starts it again, with only what it has stored on the phone. */
export async function restartApp(options: LaunchOptions = {}) {
  await act(() => enqueueStorageOperation(async () => {}));
  screen.unmount();
  await launchApp(options);
}

export function getPathname() {
  return app.getPathname();
}

export async function waitForPathname(expectedPathname: string) {
  await waitFor(() => expect(getPathname()).toBe(expectedPathname));
}

export async function goOffline() {
  setServerReachable(false);
  await act(checkReachability);
}

export async function goOnline() {
  setServerReachable(true);
  await act(checkReachability);
}

/** Lets a test reach the timeout of a hung route. Returns a function that restores the default. */
export function shortenRequestTimeout() {
  http.defaults.timeout = 100;
  return () => {
    http.defaults.timeout = DEFAULT_TIMEOUT_MS;
  };
}

/** Returns every key and value in AsyncStorage as one string. */
export async function dumpAsyncStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}

/** Waits until `text` is in AsyncStorage. The query cache is saved at most once a second. */
export async function waitUntilStored(text: string) {
  await waitFor(async () => expect(await dumpAsyncStorage()).toContain(text));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function toggleSwitch(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
