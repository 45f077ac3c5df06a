import { screen } from '@testing-library/react-native';

import { getRequests } from '@/__tests__/support/api/router';
import { blocks, buildBlock } from '@/__tests__/support/api/routes/blocks';
import { buildContact, contacts } from '@/__tests__/support/api/routes/contacts';
import { buildUser } from '@/__tests__/support/builders';
import { MANAGE_URL, renderManage } from '@/__tests__/support/manage';
import { pressButton } from '@/__tests__/support/renderApp';

const actingAgent = buildUser({ name: 'Dana Ortiz' });

function renderAsOperator(subpath = '') {
  return renderManage({}, { actingAgent, url: MANAGE_URL + subpath });
}

it('reads the rules without controls to change them', async () => {
  await renderAsOperator();

  expect(await screen.findByText('9 AM – 6 PM')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Confirm automatically' })).toBeDisabled();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Showing hours|Minimum notice|Time zone|Copy rules)/ }),
  ).not.toBeOnTheScreen();
});

it('reads the showing instructions without a field', async () => {
  await renderAsOperator('/instructions');

  expect(await screen.findByText('Please remove shoes.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

it('cannot open the access notes from the overview', async () => {
  await renderAsOperator();

  expect(await screen.findByText('Hidden from operators')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Access notes/ })).not.toBeOnTheScreen();
});

it('cannot open the access notes through a link', async () => {
  await renderAsOperator('/access-notes');

  expect(await screen.findByText('Only Dana Ortiz can open this')).toBeOnTheScreen();
});

it('can call a contact but not change the contacts', async () => {
  contacts.push(buildContact());
  await renderAsOperator('/contacts');

  expect(await screen.findByRole('button', { name: 'Call Helen Brooks' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^(Edit|Add)/ })).not.toBeOnTheScreen();
});

it('cannot add a co-manager', async () => {
  await renderAsOperator('/managers');
  await screen.findByText('Who manages this listing');

  expect(screen.queryByRole('button', { name: 'Add a co-manager' })).not.toBeOnTheScreen();
});

it('cannot delete a block', async () => {
  blocks.push(buildBlock());
  await renderAsOperator('/blocks');
  await screen.findByText('12:00 – 2:00 PM');

  expect(screen.queryByRole('button', { name: /^Delete block/ })).not.toBeOnTheScreen();
});

it("adds a block on the agent's behalf", async () => {
  await renderAsOperator('/blocks');
  await pressButton('Block a time');

  await pressButton('Block this time');

  await screen.findByText('Time blocked');
  expect(getRequests('post', '/listings/{mls}/blocks')).toMatchObject([
    { headers: { 'x-on-behalf-of': actingAgent.id } },
  ]);
});

it('is not offered to send an update', async () => {
  await renderAsOperator();
  await screen.findByText('Time zone');

  expect(screen.queryByText('Send an update')).not.toBeOnTheScreen();
});

it('cannot open the update form through a link', async () => {
  await renderAsOperator('/update');

  expect(await screen.findByText('Only Dana Ortiz can open this')).toBeOnTheScreen();
});
