package listing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// maxContactCount bounds the messages that one showing sends.
const maxContactCount = 20

var errLastConfirmingContact = apperror.NewInvalidField("mustConfirm",
	"This is the only person who confirms showings. Add another one or change the approval mode first.")

// ListContacts returns the owners and occupants, oldest first. Managers and operators acting for them
// may call it; others get Forbidden.
func (s *Service) ListContacts(ctx context.Context, actor identity.Actor, mlsNumber string) ([]store.ListingContact, error) {
	if _, err := LoadManagedRecord(ctx, s.Database.Pool, actor, mlsNumber); err != nil {
		return nil, err
	}
	return listContacts(ctx, s.Database.Pool, mlsNumber)
}

// CreateContact adds an owner or occupant. Only a manager in their own session may call it; others get
// Forbidden. A contact without a usable channel, a duplicate, and one too many are InvalidInput.
func (s *Service) CreateContact(ctx context.Context, actor identity.Actor, mlsNumber string, input ContactInput) (store.ListingContact, error) {
	var contact store.ListingContact
	err := s.changeListing(ctx, actor, mlsNumber, func(tx pgx.Tx, record Record) (err error) {
		if contact, err = input.buildContact(store.GenerateID(), mlsNumber); err != nil {
			return err
		}
		if err := validateNewContact(ctx, tx, contact); err != nil {
			return err
		}
		if err := saveContact(ctx, tx, contact); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, record, audit.ContactCreate, contact.ID.String())
	})
	return contact, err
}

// UpdateContact replaces a contact. A new phone or email voids the contact's links and is sent new
// ones for the outstanding answers. Callers and errors are those of CreateContact and DeleteContact.
func (s *Service) UpdateContact(
	ctx context.Context, actor identity.Actor, mlsNumber string, contactID uuid.UUID, input ContactInput,
) (store.ListingContact, error) {
	var contact store.ListingContact
	err := s.changeListing(ctx, actor, mlsNumber, func(tx pgx.Tx, record Record) error {
		previous, isRequired, err := findContact(ctx, tx, record, contactID)
		if err != nil {
			return err
		}
		if contact, err = input.buildContact(contactID, mlsNumber); err != nil {
			return err
		}
		if isRequired && !contact.MustConfirm {
			return errLastConfirmingContact
		}
		contact.IsUnreachable = previous.IsUnreachable && hasSameDestinations(contact, previous)
		if err := saveContact(ctx, tx, contact); err != nil {
			return err
		}
		if !hasSameDestinations(contact, previous) {
			if err := s.replaceLinks(ctx, tx, contactID); err != nil {
				return err
			}
		}
		if err := s.publishOpenRequests(ctx, tx, record); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, record, audit.ContactUpdate, contactID.String())
	})
	return contact, err
}

// DeleteContact removes a contact and voids their links. Only a manager in their own session may call
// it; others get Forbidden. A contactID of another listing is NotFound. Removing the last contact who
// must confirm in mode agentOccupant is InvalidInput.
func (s *Service) DeleteContact(ctx context.Context, actor identity.Actor, mlsNumber string, contactID uuid.UUID) error {
	return s.changeListing(ctx, actor, mlsNumber, func(tx pgx.Tx, record Record) error {
		_, isRequired, err := findContact(ctx, tx, record, contactID)
		if err != nil {
			return err
		}
		if isRequired {
			return errLastConfirmingContact
		}
		if err := revokeLinks(ctx, tx, contactID); err != nil {
			return err
		}
		if err := store.New(tx).DeleteListingContact(ctx, contactID); err != nil {
			return fmt.Errorf("delete contact %s: %w", contactID, err)
		}
		if err := s.publishOpenRequests(ctx, tx, record); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, record, audit.ContactDelete, contactID.String())
	})
}

// findContact returns a contact of the listing, and whether the approval mode depends on them alone.
func findContact(ctx context.Context, tx pgx.Tx, record Record, contactID uuid.UUID) (contact store.ListingContact, isRequired bool, err error) {
	contacts, err := listContacts(ctx, tx, record.MLSNumber)
	if err != nil {
		return contact, false, err
	}
	index := slices.IndexFunc(contacts, func(other store.ListingContact) bool { return other.ID == contactID })
	if index < 0 {
		return contact, false, apperror.NewNotFound("contact")
	}
	hasSubstitute := slices.ContainsFunc(contacts, func(other store.ListingContact) bool { return other.ID != contactID && other.MustConfirm })
	contact = contacts[index]
	return contact, record.ApprovalMode == store.ApprovalModeAgentOccupant && contact.MustConfirm && !hasSubstitute, nil
}

func validateNewContact(ctx context.Context, tx pgx.Tx, contact store.ListingContact) error {
	contacts, err := listContacts(ctx, tx, contact.MLSNumber)
	if err != nil {
		return err
	}
	if len(contacts) >= maxContactCount {
		return apperror.NewInvalidField("name", fmt.Sprintf("A listing can have %d contacts. Remove one first.", maxContactCount))
	}
	isDuplicate := func(other store.ListingContact) bool {
		return other.Name == contact.Name && hasSameDestinations(other, contact)
	}
	if slices.ContainsFunc(contacts, isDuplicate) {
		return apperror.NewInvalidField("name", "This person is already a contact of this listing.")
	}
	return nil
}

func hasSameDestinations(first, second store.ListingContact) bool {
	return first.Phone == second.Phone && first.Email == second.Email
}

func listContacts(ctx context.Context, db store.DBTX, mlsNumber string) ([]store.ListingContact, error) {
	contacts, err := store.New(db).ListContactsOfListing(ctx, mlsNumber)
	if err != nil {
		return nil, fmt.Errorf("list contacts of listing %s: %w", mlsNumber, err)
	}
	return contacts, nil
}

func saveContact(ctx context.Context, tx pgx.Tx, contact store.ListingContact) error {
	if err := store.New(tx).UpsertListingContact(ctx, store.UpsertListingContactParams(contact)); err != nil {
		return fmt.Errorf("save contact %s: %w", contact.ID, err)
	}
	return nil
}
