import { create } from 'zustand';

import type { Agent, Session, User } from '@/lib/api/schema';

export interface SessionState {
  session: Session | null;
  /** The agent that an operator acts for. A restart of the app ends it. */
  actingAgent: Agent | null;
  /** The last session was ended by the server, not by signing out. */
  isExpired: boolean;
  /** The route to open in place of the home screen, such as a link that needed sign-in. */
  pendingHref: string | null;
}

const SIGNED_OUT: SessionState = {
  session: null,
  actingAgent: null,
  isExpired: false,
  pendingHref: null,
};

/** In memory only: lib/account/lifecycle.ts mirrors `session` to secure storage. */
export const useSessionStore = create<SessionState>()(() => SIGNED_OUT);

/** The signed-in user. While an operator acts for an agent, this is still the operator. */
export function useSessionUser(): User | undefined {
  return useSessionStore((state) => state.session?.user);
}

export function useActingAgent(): Agent | null {
  return useSessionStore((state) => state.actingAgent);
}

/** On an agent's screens, true exactly while an operator acts for the agent. */
export function useIsOperator(): boolean {
  return useSessionStore((state) => state.session?.user.role === 'operator');
}

/** Identifies whose data is on screen. Two scopes never share a cache or storage. */
export function getAccountScope({ session, actingAgent }: SessionState): string | null {
  if (!session) return null;
  return `${session.user.id}.${actingAgent?.id ?? session.user.role}`;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session, actingAgent: null, isExpired: false });
}

/** Signs out at once, with or without a connection. */
export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT);
}

export function expireSession(): void {
  useSessionStore.setState({ ...SIGNED_OUT, isExpired: true });
}

/** Ignores any other user, such as the agent that `GET /me` returns to an acting operator. */
export function updateSessionUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}

/** Opens the screens of `agent`, at `href` if given. */
export function startActing(agent: Agent, href?: string): void {
  useSessionStore.setState({ actingAgent: agent, pendingHref: href ?? null });
}

export function stopActing(): void {
  useSessionStore.setState({ actingAgent: null });
}

export function setPendingHref(pendingHref: string | null): void {
  useSessionStore.setState({ pendingHref });
}
