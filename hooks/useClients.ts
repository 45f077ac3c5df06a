import { apiClient } from '@/lib/api/client';
import type { ClientInput, ClientKind, ClientLink, ClientLinkPage } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

interface ClientFilters {
  kind?: ClientKind;
  mlsNumber?: string;
  /** A part of the name, email or address. */
  query?: string;
}

export function useClientsQuery(filters: ClientFilters): PagedQuery<ClientLinkPage> {
  return usePagedQuery({
    queryKey: ['clients', 'list', filters],
    fetchPage: (cursor, signal) =>
      apiClient.get('/clients', { query: { ...filters, cursor }, signal }),
  });
}

export function useAddClientMutation(): ApiMutation<ClientLink, ClientInput> {
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/clients', { body }),
    invalidates: ['clients'],
    onSuccess: showInviteToast,
    reporting: 'inline',
  });
}

export function useResendInviteMutation(id: string): ApiMutation<ClientLink> {
  return useApiMutation({
    mutationFn: () => apiClient.post('/clients/{id}/invite', { path: { id } }),
    invalidates: ['clients'],
    onSuccess: showInviteToast,
  });
}

export function useRevokeInviteMutation(id: string): ApiMutation<ClientLink> {
  return useApiMutation({
    mutationFn: () => apiClient.delete('/clients/{id}/invite', { path: { id } }),
    invalidates: ['clients'],
    successMessage: i18n.t('client:revoke.done'),
  });
}

export function useRemoveClientMutation({ id, name }: ClientLink): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () => apiClient.delete('/clients/{id}', { path: { id } }),
    invalidates: ['clients'],
    successMessage: i18n.t('client:remove.done', { name }),
  });
}

/** Adding a client who has already accepted returns the existing link and sends no email. */
function showInviteToast({ name, email, inviteStatus }: ClientLink): void {
  showToast(
    'success',
    inviteStatus === 'accepted'
      ? i18n.t('client:alreadyAdded', { name })
      : i18n.t('client:inviteSent', { email }),
  );
}
