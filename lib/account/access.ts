import type { SessionState } from '@/lib/stores/session';

/** Who may open each route group. The server authorizes every request regardless. */
export const GROUP_RULES = {
  auth: ({ session }) => session === null,
  agent: ({ session, actingAgent }) => session?.user.role === 'agent' || actingAgent !== null,
  operator: ({ session, actingAgent }) => session?.user.role === 'operator' && actingAgent === null,
  portal: ({ session }) =>
    session?.user.role === 'client' || (session?.user.role === 'agent' && session.user.hasPortal),
} satisfies Record<string, (state: SessionState) => boolean>;

export type RouteGroup = keyof typeof GROUP_RULES;

export function getHomeHref(state: SessionState): string {
  if (GROUP_RULES.auth(state)) return '/sign-in';
  if (state.pendingHref) return state.pendingHref;
  if (GROUP_RULES.agent(state)) return '/showings';
  return GROUP_RULES.operator(state) ? '/operator' : '/portal';
}
