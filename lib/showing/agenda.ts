import type { Showing, ShowingRole } from '@/lib/api/schema';
import { getToday, toLocalTime } from '@/lib/format/zone';

import { isActionAllowed, isAwaitingOwnAnswer } from './state';

/** More rows of feedback due would push the coming days off the screen. */
const COLLAPSED_FEEDBACK_COUNT = 2;

interface AgendaSections {
  needsAnswer: Showing[];
  feedbackDue: Showing[];
  upcoming: Showing[];
}

export interface AgendaRow {
  section: keyof AgendaSections;
  showing: Showing;
  /** The number of collapsed rows that follow this one. */
  hiddenCount: number;
}

interface AgendaOptions {
  role: ShowingRole | undefined;
  isFeedbackExpanded: boolean;
}

/** Merges three lists into the rows of Showings. `role` is applied here so that it works offline. */
export function buildAgenda(
  sections: AgendaSections,
  { role, isFeedbackExpanded }: AgendaOptions,
): AgendaRow[] {
  // The two lists are fetched separately, so either can be the first to have an unanswered showing.
  const unansweredById = new Map(
    filterByRole([...sections.upcoming, ...sections.needsAnswer], role)
      .filter(isAwaitingOwnAnswer)
      .map((showing) => [showing.id, showing]),
  );
  const feedbackDue = filterByRole(sections.feedbackDue, role).filter((showing) =>
    isActionAllowed(showing, 'giveFeedback'),
  );
  const upcoming = filterByRole(sections.upcoming, role).filter(
    ({ id }) => !unansweredById.has(id),
  );
  return [
    ...buildRows('needsAnswer', [...unansweredById.values()]),
    ...buildRows(
      'upcoming',
      upcoming.filter((showing) => !isAfterToday(showing)),
    ),
    ...buildRows(
      'feedbackDue',
      feedbackDue,
      isFeedbackExpanded ? Infinity : COLLAPSED_FEEDBACK_COUNT,
    ),
    ...buildRows('upcoming', upcoming.filter(isAfterToday)),
  ];
}

function isAfterToday({ start, listing: { timeZone } }: Showing): boolean {
  return toLocalTime(start, timeZone).date > getToday(timeZone);
}

function filterByRole(showings: Showing[], role: ShowingRole | undefined): Showing[] {
  if (!role) return showings;
  return showings.filter((showing) =>
    role === 'showingAgent' ? showing.isShowingAgent : showing.isListingAgent,
  );
}

function buildRows(
  section: AgendaRow['section'],
  showings: Showing[],
  maxRowCount = Infinity,
): AgendaRow[] {
  return showings.slice(0, maxRowCount).map((showing, index) => ({
    section,
    showing,
    hiddenCount: index === maxRowCount - 1 ? showings.length - maxRowCount : 0,
  }));
}
