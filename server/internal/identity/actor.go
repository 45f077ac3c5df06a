// Package identity describes who makes a request and what kind of caller they are.
package identity

import (
	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

// Role is the role of a session. A session from an invite is RoleClient for any account.
type Role string

// The roles of a session.
const (
	RoleAgent    Role = "agent"
	RoleClient   Role = "client"
	RoleOperator Role = "operator"
)

// Actor is the authenticated caller of a service method.
type Actor struct {
	// UserID is the person who signed in.
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      Role
	// AgentID is the agent whose data the request uses: the user themselves, or the agent that an
	// operator acts for. It is uuid.Nil for every other caller.
	AgentID uuid.UUID
	// IsInviteSession marks a session that can read the portal and nothing else.
	IsInviteSession bool
}

// System is the actor of jobs, commands and link tokens. It passes no role check.
var System = Actor{}

// IsOperatorForAgent reports whether an operator acts on behalf of AgentID.
func (a Actor) IsOperatorForAgent() bool {
	return a.Role == RoleOperator && a.AgentID != uuid.Nil
}

// RequireAgent returns Forbidden unless the actor is an agent or an operator acting for one.
func (a Actor) RequireAgent() error {
	if a.AgentID == uuid.Nil {
		return apperror.New(apperror.Forbidden, "Only agents can do this.")
	}
	return nil
}

// RequireAgentSession returns Forbidden unless an agent signed in themselves.
func (a Actor) RequireAgentSession() error {
	if a.Role != RoleAgent {
		return apperror.New(apperror.Forbidden, "Only the agent can do this, from their own account.")
	}
	return nil
}

// RequireOperator returns Forbidden unless the actor is an operator.
func (a Actor) RequireOperator() error {
	if a.Role != RoleOperator {
		return apperror.New(apperror.Forbidden, "Only the call center can do this.")
	}
	return nil
}

// RequireAgentOrOperator is RequireAgent that also accepts an operator who acts for nobody.
func (a Actor) RequireAgentOrOperator() error {
	if a.Role == RoleOperator {
		return nil
	}
	return a.RequireAgent()
}

// RequireAccountOwner returns Forbidden for an invite session and for an operator acting for an agent.
func (a Actor) RequireAccountOwner() error {
	if a.IsInviteSession || a.IsOperatorForAgent() {
		return apperror.New(apperror.Forbidden, "Sign in to this account to change it.")
	}
	return nil
}
