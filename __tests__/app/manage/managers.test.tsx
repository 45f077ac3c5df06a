import { screen, waitFor } from '@testing-library/react-native';

import { failRoute } from '@/__tests__/support/api/router';
import { agents } from '@/__tests__/support/api/routes/agents';
import { managers } from '@/__tests__/support/api/routes/managers';
import { buildAgent, buildUser } from '@/__tests__/support/builders';
import { buildFieldError, renderManage } from '@/__tests__/support/manage';
import { fillField, pressButton, waitForPathname } from '@/__tests__/support/renderApp';

const user = buildUser();

async function openManagers() {
  await renderManage({}, { user });
  await pressButton(/^Co-managers/);
}

async function addManager(name: string) {
  agents.push(buildAgent({ name }));
  await openManagers();
  await pressButton('Add a co-manager');
  await fillField('Search agents', name);
  await pressButton(name);
  await pressButton('Add as co-manager');
}

it('does not offer to remove an agent whom the MLS names', async () => {
  managers.push({ agent: buildAgent(), role: 'coListingAgent', canRemove: false });
  await openManagers();

  expect(await screen.findByText('Co-listing agent · Elm & Main')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove Marcus Chen' })).not.toBeOnTheScreen();
});

it('adds a co-manager after asking', async () => {
  await addManager('Tom Becker');

  expect(await screen.findByRole('button', { name: 'Remove Tom Becker' })).toBeOnTheScreen();
});

it('explains why an agent cannot be added', async () => {
  const message = 'This agent already manages this listing.';
  failRoute(
    'post',
    '/listings/{mls}/managers',
    'invalid_input',
    buildFieldError('agentId', message),
  );

  await addManager('Tom Becker');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('removes a co-manager after asking', async () => {
  managers.push({ agent: buildAgent(), role: 'coManager', canRemove: true });
  await openManagers();
  await pressButton('Remove Marcus Chen');

  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Marcus Chen')).not.toBeOnTheScreen());
});

it('opens Listings after co-managers remove themselves', async () => {
  managers.push({
    agent: buildAgent({ id: user.id, name: user.name }),
    role: 'coManager',
    canRemove: true,
  });
  await openManagers();
  await pressButton('Remove Priya Nair');

  await pressButton('Remove');

  await waitForPathname('/listings');
});
