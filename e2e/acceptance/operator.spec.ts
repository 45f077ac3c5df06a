import { createAgent, createOperator } from '../support/accounts';
import { callApi } from '../support/api';
import { expect, test } from '../support/fixtures';
import { listUpcomingShowings } from '../support/showings';

test("check 12, Operator audit: a booking is recorded on the agent's behalf", async ({
  app,
  server,
  listing,
}) => {
  const agent = await createAgent(server, 'Marcus Chen', { MemberStateLicense: '9518877' });
  const operator = await createOperator(server, 'Sam Rivera');
  await app.open(operator);
  await app.page.getByRole('searchbox', { name: 'Find an agent' }).fill('9518877');
  await app.getButton(/Marcus Chen/).click();
  await app.getButton('Act for Marcus Chen').click();
  await expect(app.getText('Acting for Marcus Chen')).toBeVisible();

  await app.openListing(listing.address);
  await app.getButton('Request showing').click();
  await app.getRadio('2:00 PM').click();
  await app.getButton('Request Tue, 2:00 – 2:30 PM').click();

  await expect(app.getText(/By phone with Sam Rivera at the call center/)).toBeVisible();
  const [showing] = await listUpcomingShowings(agent);
  const auditLog = await callApi(operator, 'get', '/audit-log');
  expect(auditLog.items.filter(({ action }) => action === 'showing.request')).toMatchObject([
    { actorId: operator.id, onBehalfOf: agent.id, entityId: showing?.id },
  ]);
});
