package account

import (
	"context"
	"fmt"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// SearchAgents returns up to 20 active agents whose license number, name or phone matches query,
// exact matches first. Agents and operators may call it; anyone else is Forbidden.
func (s *Service) SearchAgents(ctx context.Context, actor identity.Actor, query string) ([]store.Agent, error) {
	if err := actor.RequireAgentOrOperator(); err != nil {
		return nil, err
	}
	rows, err := s.Database.SearchAgents(ctx, query)
	if err != nil {
		return nil, fmt.Errorf("search agents: %w", err)
	}
	agents := make([]store.Agent, len(rows))
	for index, row := range rows {
		agents[index] = store.Agent(row)
	}
	return agents, nil
}
