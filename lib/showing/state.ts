import type { Agent, Showing, ShowingAction } from '@/lib/api/schema';
import { toLocalTime } from '@/lib/format/zone';

export function isActionAllowed(showing: Showing, action: ShowingAction): boolean {
  return showing.allowedActions.includes(action);
}

export function isAwaitingOwnAnswer(showing: Showing): boolean {
  return isActionAllowed(showing, 'approve') || isActionAllowed(showing, 'acceptProposal');
}

export function isShowingActive({ status }: Showing): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function isOnLaterDay({ start, listing: { timeZone } }: Showing, nowMs: number): boolean {
  return toLocalTime(start, timeZone).date > toLocalTime(nowMs, timeZone).date;
}

/** The reported delay in minutes, while the agent is still expected. */
export function getActiveDelay(showing: Showing): number | undefined {
  return isShowingActive(showing) && !showing.finishedAt ? showing.delayMin : undefined;
}

/** Undefined when the user shows their own listing. */
export function getOtherAgent(showing: Showing): Agent | undefined {
  if (!showing.isShowingAgent) return showing.showingAgent;
  return showing.isListingAgent ? undefined : showing.listingAgent;
}
