import { screen } from '@testing-library/react-native';

import { failRoute } from '@/__tests__/support/api/router';
import { buildFeedback } from '@/__tests__/support/api/routes/feedback';
import {
  activities,
  buildActivity,
  buildAnonymousShowing,
  buildShowingsPerDay,
} from '@/__tests__/support/api/routes/portal';
import { buildListingReference } from '@/__tests__/support/builders';
import { pressButton, renderApp, waitForPathname } from '@/__tests__/support/renderApp';
import type { ListingActivity } from '@/lib/api/schema';

const url = '/listing/73210458/activity';
const averageRatings = { interest: 3.86, price: 3, condition: 4.6 };

async function openActivity(overrides?: Partial<ListingActivity>) {
  activities.push(buildActivity(overrides));
  await renderApp({ url });
  await screen.findByText('What buyers think');
}

it('shows the totals by outcome', async () => {
  await openActivity({
    totals: { completed: 23, upcoming: 3, declined: 2, cancelled: 4, noShow: 1, feedback: 14 },
    pastShowings: [buildAnonymousShowing({ status: 'completed' })],
  });

  const expectedLabels = [
    'Showings: 23',
    'Upcoming: 3',
    'Feedback: 14',
    'Declined: 2',
    'Cancelled: 4',
    "Didn't happen: 1",
  ];
  for (const label of expectedLabels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('describes the chart to screen readers', async () => {
  await openActivity({ showingsPerDay: buildShowingsPerDay({ '2027-06-05': 4, '2027-06-15': 1 }) });

  expect(
    screen.getByRole('img', { name: 'Jun 5: 4 showings, Jun 15: 1 showing' }),
  ).toBeOnTheScreen();
});

it('shows average ratings to one decimal', async () => {
  await openActivity({ averageRatings, feedback: [buildFeedback()] });

  expect(screen.getByLabelText('Interest: 3.9 of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price: 3.0 of 5')).toBeOnTheScreen();
});

it('shows older comments on request', async () => {
  await openActivity({
    averageRatings,
    feedback: [buildFeedback(), buildFeedback({ comments: 'Busy street.' })],
  });
  expect(screen.queryByText('“Busy street.”')).toBeNull();

  await pressButton('Feedback: Show 1 more');

  expect(await screen.findByText('“Busy street.”')).toBeOnTheScreen();
});

it("shows an upcoming showing in the listing's time zone", async () => {
  await openActivity({
    listing: buildListingReference({ timeZone: 'America/Chicago' }),
    upcomingShowings: [buildAnonymousShowing()],
  });

  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  expect(screen.getByText(/^1:00\s–\s1:30\sPM\sC/)).toBeOnTheScreen();
  expect(screen.getByText('Requested')).toBeOnTheScreen();
});

it('explains each empty part of a new listing', async () => {
  await openActivity({ daysListed: 0 });

  expect(screen.getByText('64 Standish St · Listed today')).toBeOnTheScreen();
  expect(screen.getByText('No showings took place in this time.')).toBeOnTheScreen();
  expect(screen.getByText(/^No feedback/)).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing is booked/)).toBeOnTheScreen();
});

it.each([
  ['Choose what to share', '/listing/73210458/feedback'],
  ['See all showings', '/listing/73210458/showings'],
])('leads from "%s" to %s', async (name, expectedPathname) => {
  await openActivity({ averageRatings, feedback: [buildFeedback()] });

  await pressButton(name);

  await waitForPathname(expectedPathname);
});

it('retries a failed load', async () => {
  activities.push(buildActivity());
  const restoreRoute = failRoute('get', '/listings/{mls}/activity');
  await renderApp({ url });
  await screen.findByText("That didn't load");
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('What buyers think')).toBeOnTheScreen();
});

it('reports an unknown listing', async () => {
  await renderApp({ url });

  expect(await screen.findByText('Listing not found')).toBeOnTheScreen();
});
