package listing

import (
	"strings"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/contactinfo"
	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

// ContactInput is an owner or occupant as the listing agent typed them.
type ContactInput struct {
	Kind        store.ContactKind
	Name        string
	Phone       string
	Email       string
	NotifySMS   bool
	NotifyEmail bool
	MustConfirm bool
}

// buildContact normalizes the input. Every contact that it returns has a channel that can be used.
func (i ContactInput) buildContact(id uuid.UUID, mlsNumber string) (store.ListingContact, error) {
	phone, isPhoneValid := contactinfo.NormalizePhone(i.Phone)
	if !isPhoneValid && strings.TrimSpace(i.Phone) != "" {
		return store.ListingContact{}, apperror.ErrInvalidPhone
	}
	email, isEmailValid := contactinfo.NormalizeEmail(i.Email)
	if !isEmailValid && strings.TrimSpace(i.Email) != "" {
		return store.ListingContact{}, apperror.ErrInvalidEmail
	}
	contact := store.ListingContact{
		ID: id, MLSNumber: mlsNumber, Kind: i.Kind, Name: plaintext.CollapseWhitespace(i.Name),
		Phone: phone, Email: email, NotifySMS: i.NotifySMS, NotifyEmail: i.NotifyEmail, MustConfirm: i.MustConfirm,
	}
	return contact, validateChannels(contact)
}

func validateChannels(contact store.ListingContact) error {
	switch {
	case contact.NotifySMS && contact.Phone == "":
		return apperror.NewInvalidField("phone", "Enter a phone number to send texts to.")
	case contact.NotifyEmail && contact.Email == "":
		return apperror.NewInvalidField("email", "Enter an address to send email to.")
	case contact.Phone == "" && contact.Email == "":
		return apperror.NewInvalidField("phone", "Enter a phone number or an email address.")
	case !contact.NotifySMS && !contact.NotifyEmail:
		return apperror.NewInvalidField("notifySms", "Turn on texts or email, so we can reach them.")
	default:
		return nil
	}
}
