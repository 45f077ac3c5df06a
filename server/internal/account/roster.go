package account

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/contactinfo"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/store"
)

// RosterMember is one record of the MLS roster. Only MemberKey is required, and an Email or Phone
// that cannot be parsed counts as missing.
type RosterMember struct {
	MemberKey  string
	MLSAgentID string
	Name       string
	Email      string
	Phone      string
	OfficeName string
	LicenseNo  string
	IsActive   bool
}

// RosterResult describes the effect of one batch of members.
type RosterResult struct {
	// ChangedIDs are the agents that were created or changed.
	ChangedIDs []uuid.UUID
	// DeactivatedIDs are the agents that became inactive. The caller cancels their showings.
	DeactivatedIDs []uuid.UUID
	// SharedEmails are the batch's emails that sign no agent in, because another active agent or an
	// operator has the same one.
	SharedEmails []string
}

// ApplyRoster creates and updates the accounts of members, with a fixed number of statements per
// batch. If a MemberKey repeats, its last record counts. The caller runs one sync at a time.
func (s *Service) ApplyRoster(ctx context.Context, tx pgx.Tx, members []RosterMember) (RosterResult, error) {
	queries := store.New(tx)
	membersByKey := make(map[string]RosterMember, len(members))
	for _, member := range members {
		membersByKey[member.MemberKey] = normalizeMember(member)
	}
	columns := s.buildRosterColumns(membersByKey)

	var result RosterResult
	previousUsers, err := queries.ListRosterUsers(ctx, columns.MemberKeys)
	if err != nil {
		return result, fmt.Errorf("list roster users: %w", err)
	}
	if err := promoteClients(ctx, queries, membersByKey); err != nil {
		return result, err
	}
	if result.ChangedIDs, err = queries.UpsertRosterUsers(ctx, columns); err != nil {
		return result, fmt.Errorf("upsert %d roster users: %w", len(membersByKey), err)
	}
	if result.DeactivatedIDs, err = revokeOutdatedAccess(ctx, tx, previousUsers, membersByKey); err != nil {
		return result, err
	}
	if result.SharedEmails, err = queries.ListSharedEmails(ctx, columns.Emails); err != nil {
		return result, fmt.Errorf("list shared emails: %w", err)
	}
	if err := mergeClientAccounts(ctx, tx, result); err != nil {
		return result, err
	}
	if err := event.PublishToClients(ctx, tx, result.ChangedIDs...); err != nil {
		return result, err
	}
	return result, event.PublishEvents(ctx, tx, event.NewEnvelope(event.TopicProfile, "", result.ChangedIDs...))
}

func normalizeMember(member RosterMember) RosterMember {
	member.Email, _ = contactinfo.NormalizeEmail(member.Email)
	member.Phone, _ = contactinfo.NormalizePhone(member.Phone)
	member.Name = cmp.Or(plaintext.CollapseWhitespace(member.Name), member.MLSAgentID, member.MemberKey)
	member.OfficeName = plaintext.CollapseWhitespace(member.OfficeName)
	member.LicenseNo = plaintext.CollapseWhitespace(member.LicenseNo)
	return member
}

func (s *Service) buildRosterColumns(membersByKey map[string]RosterMember) store.UpsertRosterUsersParams {
	columns := store.UpsertRosterUsersParams{CreatedAt: s.Clock()}
	for _, member := range membersByKey {
		columns.MemberKeys = append(columns.MemberKeys, member.MemberKey)
		columns.MLSAgentIds = append(columns.MLSAgentIds, member.MLSAgentID)
		columns.Emails = append(columns.Emails, member.Email)
		columns.Names = append(columns.Names, member.Name)
		columns.Phones = append(columns.Phones, member.Phone)
		columns.OfficeNames = append(columns.OfficeNames, member.OfficeName)
		columns.LicenseNos = append(columns.LicenseNos, member.LicenseNo)
		columns.ActiveFlags = append(columns.ActiveFlags, member.IsActive)
	}
	return columns
}

// promoteClients gives a new member the client account that has their email.
func promoteClients(ctx context.Context, queries *store.Queries, membersByKey map[string]RosterMember) error {
	var activeMembers store.PromoteClientsToAgentsParams
	for _, member := range membersByKey {
		if member.IsActive {
			activeMembers.MemberKeys = append(activeMembers.MemberKeys, member.MemberKey)
			activeMembers.Emails = append(activeMembers.Emails, member.Email)
		}
	}
	if err := queries.PromoteClientsToAgents(ctx, activeMembers); err != nil {
		return fmt.Errorf("promote clients to agents: %w", err)
	}
	return nil
}

// revokeOutdatedAccess signs out the members who became inactive or whose email changed, and returns
// the ids of the former.
func revokeOutdatedAccess(
	ctx context.Context, tx pgx.Tx, previousUsers []store.ListRosterUsersRow, membersByKey map[string]RosterMember,
) ([]uuid.UUID, error) {
	var deactivatedIDs, revokedIDs []uuid.UUID
	var revokedEmails []string
	for _, previousUser := range previousUsers {
		member := membersByKey[previousUser.MemberKey]
		isDeactivated := previousUser.IsRosterActive && !member.IsActive
		if isDeactivated {
			deactivatedIDs = append(deactivatedIDs, previousUser.ID)
		}
		if isDeactivated || member.Email != previousUser.Email {
			revokedIDs = append(revokedIDs, previousUser.ID)
			revokedEmails = append(revokedEmails, previousUser.Email)
		}
	}
	if err := store.New(tx).DeleteSignInCodes(ctx, revokedEmails); err != nil {
		return nil, fmt.Errorf("delete sign-in codes: %w", err)
	}
	if err := store.New(tx).DeleteCalendarLinks(ctx, revokedIDs); err != nil {
		return nil, fmt.Errorf("delete calendar links: %w", err)
	}
	return deactivatedIDs, revokeSessions(ctx, tx, revokedIDs...)
}

// mergeClientAccounts moves a client's links to the existing agent account that has taken their
// email, by a change of email or a return to the roster. The email now signs in to that account.
func mergeClientAccounts(ctx context.Context, tx pgx.Tx, result RosterResult) error {
	queries := store.New(tx)
	matches, err := queries.ListClientsWithAgentEmail(ctx, store.ListClientsWithAgentEmailParams{
		AgentUserIds: result.ChangedIDs, SharedEmails: result.SharedEmails,
	})
	if err != nil {
		return fmt.Errorf("list clients with the email of an agent: %w", err)
	}
	for _, match := range matches {
		move := store.MoveClientRecordsParams{SourceUserID: match.ClientUserID, TargetUserID: match.AgentUserID}
		if err := queries.MoveClientRecords(ctx, move); err != nil {
			return fmt.Errorf("move client records of user %s: %w", match.ClientUserID, err)
		}
		linkMove := store.MoveClientLinksParams{SourceUserID: match.ClientUserID, TargetUserID: match.AgentUserID}
		if err := queries.MoveClientLinks(ctx, linkMove); err != nil {
			return fmt.Errorf("move client links of user %s: %w", match.ClientUserID, err)
		}
		if err := revokeSessions(ctx, tx, match.ClientUserID); err != nil {
			return err
		}
	}
	return nil
}
