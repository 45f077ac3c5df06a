import type { ListingContact, ListingContactInput } from '@/lib/api/schema';
import { formatPhone } from '@/lib/format/phone';

/** `notifySms` and `notifyEmail` are unset until the user or a saved contact decides them. */
interface ContactDraft extends ListingContactInput {
  phone: string;
  email: string;
  mustConfirm: boolean;
}

export function createContactDraft(contact?: ListingContact): ContactDraft {
  if (!contact) return { kind: 'occupant', name: '', phone: '', email: '', mustConfirm: false };
  const { kind, name, phone = '', email = '', mustConfirm } = contact;
  return {
    kind,
    name,
    phone: formatPhone(phone),
    email,
    notifySms: phone ? contact.notifySms : undefined,
    notifyEmail: email ? contact.notifyEmail : undefined,
    mustConfirm,
  };
}

/** An undecided channel is on exactly when its phone or email is filled in. */
export function toContactInput(draft: ContactDraft): Required<ListingContactInput> {
  return {
    ...draft,
    notifySms: draft.notifySms ?? draft.phone.trim() !== '',
    notifyEmail: draft.notifyEmail ?? draft.email.trim() !== '',
  };
}
