import { screen, waitFor } from '@testing-library/react-native';

import { failRoute, getRequests, hangRoute } from '@/__tests__/support/api/router';
import { agents } from '@/__tests__/support/api/routes/agents';
import { auditEntries, buildAuditEntry } from '@/__tests__/support/api/routes/operator';
import { agentUsers } from '@/__tests__/support/api/routes/profile';
import { showings } from '@/__tests__/support/api/routes/showings';
import { buildShowing, buildUser } from '@/__tests__/support/builders';
import {
  dumpAsyncStorage,
  fillField,
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import type { User } from '@/lib/api/schema';
import { useQueryCacheStore } from '@/lib/query/cache';

const dana = buildUser({ name: 'Dana Ortiz', email: 'dana@example.com', licenseNo: '9531204' });
const tom = buildUser({ name: 'Tom Becker', email: 'tom@example.com', phone: undefined });
const DANA_DATA = /Dana Ortiz|64 Standish St/;

async function renderOperatorHome() {
  agents.push(dana, tom);
  agentUsers.push(dana, tom);
  await renderApp({ user: buildUser({ role: 'operator', name: 'Sam Rivera' }) });
}

async function selectAgent({ name }: User) {
  await fillField('Find an agent', name);
  await pressButton(name);
}

async function actForAgent(agent: User) {
  await selectAgent(agent);
  await pressButton(`Act for ${agent.name}`);
  await waitForPathname('/showings');
}

async function endActing() {
  await pressButton('End');
  await waitForPathname('/operator');
}

describe('agent search', () => {
  beforeEach(renderOperatorHome);

  it('finds an agent by license number', async () => {
    await fillField('Find an agent', '9531204');

    expect(await screen.findByRole('button', { name: 'Dana Ortiz' })).toBeOnTheScreen();
  });

  it('says when no agent matches', async () => {
    await fillField('Find an agent', '0000000');

    expect(await screen.findByText('No agent found')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    failRoute('get', '/agents');

    await fillField('Find an agent', 'Dana');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('shows the details that confirm a caller', async () => {
    await selectAgent(dana);

    expect(await screen.findByLabelText('License number: 9531204')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone: (617) 555-0142')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email: dana@example.com')).toBeOnTheScreen();
  });

  it('says when a detail is missing', async () => {
    await selectAgent(tom);

    expect(await screen.findByLabelText('Phone: Not on file')).toBeOnTheScreen();
  });
});

describe('acting for an agent', () => {
  beforeEach(async () => {
    showings.push(buildShowing());
    await renderOperatorHome();
    await actForAgent(dana);
    await screen.findByText('64 Standish St');
  });

  it("requests the agent's data on their behalf", () => {
    expect(getRequests('get', '/showings')[0]?.headers['x-on-behalf-of']).toBe(dana.id);
  });

  it('keeps the banner on a screen above the tabs', async () => {
    await pressButton(/64 Standish St/);
    await waitForPathname(`/showing/${showings[0]?.id}`);

    expect(screen.getByText('Acting for Dana Ortiz')).toBeOnTheScreen();
  });

  it('can be ended offline', async () => {
    await goOffline();

    await pressButton('End');

    await waitForPathname('/operator');
  });

  it('ending leaves nothing on any mounted screen', async () => {
    await endActing();

    expect(screen.queryAllByText(DANA_DATA, { includeHiddenElements: true })).toHaveLength(0);
    expect(screen.getByLabelText('Find an agent')).toHaveDisplayValue('');
  });

  it('ending leaves nothing in the query cache', async () => {
    await endActing();

    const cachedData = useQueryCacheStore.getState().queryClient.getQueriesData({});
    expect(JSON.stringify(cachedData)).not.toMatch(DANA_DATA);
  });

  it('ending leaves nothing in AsyncStorage', async () => {
    await waitUntilStored('64 Standish St');

    await endActing();

    await waitFor(async () => expect(await dumpAsyncStorage()).not.toMatch(DANA_DATA));
  });

  it('a restart leaves nothing in AsyncStorage', async () => {
    await waitUntilStored('64 Standish St');

    await restartApp();
    await waitForPathname('/operator');

    await waitFor(async () => expect(await dumpAsyncStorage()).not.toMatch(DANA_DATA));
  });

  it("the next agent's screens show nothing of the previous agent while they load", async () => {
    await endActing();
    hangRoute('get', '/showings');

    await actForAgent(tom);
    await screen.findByText('Acting for Tom Becker');

    expect(screen.queryAllByText(DANA_DATA, { includeHiddenElements: true })).toHaveLength(0);
  });
});

it('ending erases a message draft', async () => {
  await renderApp({ url: '/showing/s1/messages', actingAgent: dana });
  await fillField('Message', 'Dictated text');
  await waitUntilStored('Dictated text');

  await endActing();

  await waitFor(async () => expect(await dumpAsyncStorage()).not.toContain('Dictated text'));
});

describe('recent actions', () => {
  async function openRecentActions() {
    await renderOperatorHome();
    await selectOption('Recent actions');
  }

  it('say what was done for whom', async () => {
    auditEntries.push(buildAuditEntry());

    await openRecentActions();

    expect(await screen.findByText('Requested a showing')).toBeOnTheScreen();
    expect(screen.getByText(/8:30 AM · For Dana Ortiz/)).toBeOnTheScreen();
  });

  it('say when there are none', async () => {
    await openRecentActions();

    expect(await screen.findByText('No actions yet')).toBeOnTheScreen();
  });
});

it('an operator changes their own password', async () => {
  await renderOperatorHome();
  await pressButton('Your account');
  await pressButton('Change password');

  await fillField('New password', 'new password');
  await pressButton('Save password');
  await waitForPathname('/operator/account');

  expect(getRequests('put', '/me/password')[0]?.body.password).toBe('new password');
});
