import { isUtf8 } from 'node:buffer';

import ICAL from 'ical.js';

import type { Account } from './support/accounts';
import { callApi } from './support/api';
import { getTomorrowAt } from './support/environment';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import {
  approveShowing,
  cancelShowing,
  createConfirmedShowing,
  requestShowing,
  rescheduleShowing,
} from './support/showings';

const MAX_LINE_BYTES = 75;

async function createFeedUrl(agent: Account) {
  const { url = '' } = await callApi(agent, 'post', '/me/calendar-link');
  return url;
}

async function downloadFeed(url: string) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

async function parseSingleEvent(url: string) {
  const calendar = ICAL.Component.fromString(String(await downloadFeed(url)));
  const components = calendar.getAllSubcomponents('vevent');
  expect(components).toHaveLength(1);
  return new ICAL.Event(components[0]);
}

test('the link in Profile gives a feed with the time and address of a showing', async ({
  app,
  showingAgent,
  listing,
}) => {
  const showing = await createConfirmedShowing(showingAgent, listing);
  await app.open(showingAgent);
  await app.openTab('Profile');
  await app.getButton(/^Calendar link/).click();
  await app.getButton('Create my link').click();

  const event = await parseSingleEvent(await app.getText(/^http.*\/calendar\//).innerText());

  expect(event.startDate.toJSDate()).toEqual(new Date(showing.start));
  expect(event.endDate.toJSDate()).toEqual(new Date(showing.end));
  expect(event.location).toBe('15 Garden St, Cambridge, MA 02138');
});

test("an event's status follows the showing's", async ({ listingAgent, showingAgent, listing }) => {
  const url = await createFeedUrl(showingAgent);
  const readStatus = async () =>
    (await parseSingleEvent(url)).component.getFirstPropertyValue('status');

  const showing = await requestShowing(showingAgent, listing);
  expect(await readStatus()).toBe('TENTATIVE');

  await approveShowing(listingAgent, showing);
  expect(await readStatus()).toBe('CONFIRMED');

  await cancelShowing(showingAgent, showing);
  expect(await readStatus()).toBe('CANCELLED');
});

test('a reschedule keeps the UID and raises the SEQUENCE', async ({ showingAgent, listing }) => {
  const url = await createFeedUrl(showingAgent);
  const showing = await requestShowing(showingAgent, listing);
  const originalEvent = await parseSingleEvent(url);

  await rescheduleShowing(showingAgent, showing, getTomorrowAt('15:00'));

  const event = await parseSingleEvent(url);
  expect(event.startDate.toJSDate()).toEqual(new Date(getTomorrowAt('15:00')));
  expect(event.uid).toBe(originalEvent.uid);
  expect(event.sequence).toBeGreaterThan(originalEvent.sequence);
});

test.describe('a LOCATION with a two-byte character at the line limit', () => {
  const address = `${'a'.repeat(65)}ñ, Apt 2`;

  test.beforeEach(async ({ listingAgent, showingAgent }) => {
    await requestShowing(showingAgent, await createListing(listingAgent, { address }));
  });

  test('is folded into valid UTF-8 lines of at most 75 bytes', async ({ showingAgent }) => {
    const feed = await downloadFeed(await createFeedUrl(showingAgent));

    // Latin-1 has one character for each byte.
    const lines = feed.toString('latin1').split('\r\n');
    expect(lines).toContain(`LOCATION:${'a'.repeat(65)}`);
    expect(lines.filter((line) => line.length > MAX_LINE_BYTES)).toEqual([]);
    expect(lines.filter((line) => !isUtf8(Buffer.from(line, 'latin1')))).toEqual([]);
  });

  test('is parsed back to its text', async ({ showingAgent }) => {
    const event = await parseSingleEvent(await createFeedUrl(showingAgent));

    expect(event.location).toBe(`${address}, Cambridge, MA 02138`);
  });
});
