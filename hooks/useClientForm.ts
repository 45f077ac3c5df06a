import { useState } from 'react';

import { omitEditedFields } from '@/lib/api/errors';
import type { ClientInput, ClientLink, FieldErrors } from '@/lib/api/schema';

import type { ApiMutation } from './useApiMutation';
import { useAddClientMutation } from './useClients';

interface ClientFormOptions extends Pick<ClientInput, 'kind' | 'mlsNumber'> {
  onAdded?: (link: ClientLink) => void;
}

export interface ClientForm {
  name: string;
  setName: (name: string) => void;
  email: string;
  setEmail: (email: string) => void;
  fieldErrors: FieldErrors;
  mutation: ApiMutation<ClientLink, ClientInput>;
  submit: () => void;
}

/** The state of `ClientFields`. Call it outside a sheet, so that closing the sheet keeps the text. */
export function useClientForm({ kind, mlsNumber, onAdded }: ClientFormOptions): ClientForm {
  const [name, setName] = useState('');
  const [email, setEmail] = useState('');
  const mutation = useAddClientMutation();
  const input: ClientInput = { name, email, kind, mlsNumber };
  const fieldErrors = omitEditedFields(mutation.fieldErrors, mutation.variables, input);

  function handleAdded(link: ClientLink): void {
    setName('');
    setEmail('');
    onAdded?.(link);
  }

  function submitClient(): void {
    mutation.mutate(input, { onSuccess: handleAdded });
  }

  return { name, setName, email, setEmail, fieldErrors, mutation, submit: submitClient };
}
