package mls

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/internal/store"
)

type memberChange = reso.Change[account.RosterMember]

func (r *syncRun) newMemberReplicator() replicator[account.RosterMember] {
	return replicator[account.RosterMember]{
		syncRun:        r,
		resource:       reso.MemberResource,
		counts:         &r.report.Members,
		readPages:      r.Feed.ReadMembers,
		storeChanges:   r.storeMembers,
		listStoredKeys: r.Database.ListActiveMemberKeys,
	}
}

func (r *syncRun) storeMembers(ctx context.Context, tx pgx.Tx, changes []memberChange) (int, error) {
	members, err := buildRoster(ctx, tx, changes)
	if err != nil {
		return 0, err
	}
	result, err := r.Accounts.ApplyRoster(ctx, tx, members)
	if err != nil {
		return 0, err
	}
	r.report.SharedEmails = append(r.report.SharedEmails, result.SharedEmails...)
	if len(result.ChangedIDs) == 0 {
		return 0, nil
	}

	// A member can arrive after their listings.
	mlsNumbers, err := store.New(tx).LockListingsOfMembers(ctx, store.LockListingsOfMembersParams{UserIds: result.ChangedIDs, Now: r.Clock()})
	if err != nil {
		return 0, fmt.Errorf("lock listings of %d members: %w", len(result.ChangedIDs), err)
	}
	if err := listing.AssignFeedManagers(ctx, tx, mlsNumbers); err != nil {
		return 0, err
	}
	return len(result.ChangedIDs), r.Showings.CancelAgentShowings(ctx, tx, result.DeactivatedIDs)
}

// buildRoster turns a removed member, of whom the feed sends only the key, into an inactive one with
// their stored details. Past showings keep their name that way.
func buildRoster(ctx context.Context, tx pgx.Tx, changes []memberChange) ([]account.RosterMember, error) {
	var members []account.RosterMember
	var removedKeys []string
	for _, change := range changes {
		if change.IsRemoved {
			removedKeys = append(removedKeys, change.Key)
		} else if change.Record != nil {
			members = append(members, *change.Record)
		}
	}
	removedMembers, err := store.New(tx).ListStoredMembers(ctx, removedKeys)
	if err != nil {
		return nil, fmt.Errorf("list %d removed members: %w", len(removedKeys), err)
	}
	for _, member := range removedMembers {
		members = append(members, account.RosterMember{
			MemberKey: member.MemberKey, MLSAgentID: member.MLSAgentID, Name: member.RosterName, Email: member.Email,
			Phone: member.RosterPhone, OfficeName: member.RosterOfficeName, LicenseNo: member.RosterLicenseNo,
		})
	}
	return members, nil
}
