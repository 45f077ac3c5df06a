import { act, screen, waitFor } from '@testing-library/react-native';

import { device } from '@/__tests__/support/adapters';
import { buildInboxEntry, inboxEntries } from '@/__tests__/support/api/routes/inbox';
import { renderApp } from '@/__tests__/support/renderApp';
import { addShowing } from '@/__tests__/support/showings';

function addUnreadNotice(showingId: string) {
  const entry = buildInboxEntry({ showingId, isUnread: true });
  inboxEntries.push(entry);
  return entry;
}

it('marks the notice of a tapped local notification read', async () => {
  const { id } = addShowing();
  const notice = addUnreadNotice(id);
  await renderApp({ url: '/profile' });
  await screen.findByLabelText('Inbox, 1 unread');

  act(() => device.notificationTapListeners.forEach((listener) => listener(`/showing/${id}`)));

  await waitFor(() => expect(notice.isUnread).toBe(false));
});

it('marks a notice read when the feedback form of its showing opens', async () => {
  const { id } = addShowing({ status: 'completed', allowedActions: ['giveFeedback'] });
  const notice = addUnreadNotice(id);

  await renderApp({ url: `/showing/${id}/feedback` });

  await waitFor(() => expect(notice.isUnread).toBe(false));
});

it("leaves another showing's notice unread", async () => {
  const { id } = addShowing();
  const notice = addUnreadNotice(id);
  const otherNotice = addUnreadNotice('other-showing');

  await renderApp({ url: `/showing/${id}` });

  await waitFor(() => expect(notice.isUnread).toBe(false));
  expect(otherNotice.isUnread).toBe(true);
});
