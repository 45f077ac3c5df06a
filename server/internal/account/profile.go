package account

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/contactinfo"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/optional"
	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Profile is an account as one session sees it.
type Profile struct {
	ID                      uuid.UUID
	Role                    identity.Role
	Name                    string
	Email                   string
	Phone                   string
	OfficeName              string
	LicenseNo               string
	MLSAgentID              string
	CanEditLicenseNo        bool
	HasPassword             bool
	RequiresCurrentPassword bool
	HasPortal               bool
	NotifyPush              bool
	NotifyEmail             bool
	NotifySMS               bool
	SupportPhone            string
}

// ProfileInput holds the fields to change. A nil field keeps its value.
type ProfileInput struct {
	Name        *string
	OfficeName  *string
	Phone       *string
	LicenseNo   *string
	NotifyPush  *bool
	NotifyEmail *bool
	NotifySMS   *bool
}

// GetProfile returns the signed-in user, or the agent that an operator acts for. Any session may call
// it. An invite session gets only the name and email of the account.
func (s *Service) GetProfile(ctx context.Context, actor identity.Actor) (Profile, error) {
	return s.loadProfile(ctx, s.Database.Queries, actor)
}

func (s *Service) loadProfile(ctx context.Context, queries *store.Queries, actor identity.Actor) (Profile, error) {
	row, err := s.loadProfileRow(ctx, queries, actor)
	if err != nil {
		return Profile{}, err
	}
	user := row.User
	profile := Profile{ID: user.ID, Name: user.Name, Email: user.Email, HasPortal: row.HasPortal, SupportPhone: s.Config.SupportPhone}
	if actor.IsInviteSession {
		profile.Role = identity.RoleClient
		return profile, nil
	}
	profile.Role = identity.Role(user.Role)
	profile.Phone, profile.OfficeName = user.Phone, user.OfficeName
	profile.LicenseNo, profile.MLSAgentID = user.LicenseNo, user.MLSAgentID
	profile.CanEditLicenseNo = canEditLicenseNo(user) && !actor.IsOperatorForAgent()
	profile.HasPassword, profile.RequiresCurrentPassword = user.PasswordHash != "", requiresCurrentPassword(row)
	profile.NotifyPush, profile.NotifyEmail, profile.NotifySMS = user.NotifyPush, user.NotifyEmail, user.NotifySMS
	return profile, nil
}

func (s *Service) loadProfileRow(ctx context.Context, queries *store.Queries, actor identity.Actor) (store.GetUserProfileRow, error) {
	userID := cmp.Or(actor.AgentID, actor.UserID)
	row, err := queries.GetUserProfile(ctx, store.GetUserProfileParams{
		ID: userID, SessionID: actor.SessionID, SignedInAfter: s.Clock().Add(-passwordResetWindow),
	})
	if err != nil {
		return row, fmt.Errorf("get profile of user %s: %w", userID, err)
	}
	return row, nil
}

func canEditLicenseNo(user store.User) bool {
	return user.Role == store.UserRoleAgent && !user.IsLicenseFromRoster
}

// UpdateProfile applies input to the account of actor. An invite session and an operator acting for
// an agent are Forbidden, as is a change of a license number from the roster. An incomplete phone
// number, or SMS notifications without one, is InvalidInput.
func (s *Service) UpdateProfile(ctx context.Context, actor identity.Actor, input ProfileInput) (Profile, error) {
	if err := actor.RequireAccountOwner(); err != nil {
		return Profile{}, err
	}
	var profile Profile
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		user, err := lockUser(ctx, tx, actor.UserID)
		if err != nil {
			return err
		}
		update, err := buildProfileUpdate(user, input)
		if err != nil {
			return err
		}
		if err := store.New(tx).UpdateUserProfile(ctx, update); err != nil {
			return fmt.Errorf("update profile of user %s: %w", user.ID, err)
		}
		if err := s.recordOwnAction(ctx, tx, user.ID, audit.ProfileUpdate); err != nil {
			return err
		}
		if profile, err = s.loadProfile(ctx, store.New(tx), actor); err != nil {
			return err
		}
		if err := event.PublishToClients(ctx, tx, user.ID); err != nil {
			return err
		}
		return event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicProfile, "", user.ID))
	})
	return profile, err
}

func buildProfileUpdate(user store.User, input ProfileInput) (store.UpdateUserProfileParams, error) {
	update := store.UpdateUserProfileParams{
		ID:          user.ID,
		Name:        plaintext.CollapseWhitespace(optional.GetOrDefault(input.Name, user.Name)),
		OfficeName:  plaintext.CollapseWhitespace(optional.GetOrDefault(input.OfficeName, user.OfficeName)),
		LicenseNo:   plaintext.CollapseWhitespace(optional.GetOrDefault(input.LicenseNo, user.LicenseNo)),
		NotifyPush:  optional.GetOrDefault(input.NotifyPush, user.NotifyPush),
		NotifyEmail: optional.GetOrDefault(input.NotifyEmail, user.NotifyEmail),
		NotifySMS:   optional.GetOrDefault(input.NotifySMS, user.NotifySMS),
	}
	if update.LicenseNo != user.LicenseNo && !canEditLicenseNo(user) {
		return update, apperror.New(apperror.Forbidden, "License numbers come from the MLS. Ask your MLS to change yours.")
	}

	phone := strings.TrimSpace(optional.GetOrDefault(input.Phone, user.Phone))
	if phone == "" {
		if input.NotifySMS != nil && *input.NotifySMS {
			return update, apperror.NewInvalidField("notifySms", "Add a phone number to get text messages.")
		}
		update.NotifySMS = false
		return update, nil
	}
	var isValid bool
	if update.Phone, isValid = contactinfo.NormalizePhone(phone); !isValid {
		return update, apperror.ErrInvalidPhone
	}
	return update, nil
}
