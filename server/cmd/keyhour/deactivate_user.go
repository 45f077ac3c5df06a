package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"github.com/keyhour/keyhour/server/internal/app"
)

func newDeactivateUserCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "deactivate-user",
		Short: "End the access of an agent, client or operator",
		Long: "End a user's sessions, prevent new ones, and cancel the showings that they were to attend.\n" +
			"An MLS sync does not undo this. Requires only DATABASE_URL.",
		Example: "  keyhour deactivate-user --email dana@example.com",
		Args:    cobra.NoArgs,
	}
	emailText := addRequiredFlag(command, "email", "the user's email address")
	mlsAgentID := command.Flags().String("mls-agent-id", "", "selects one of several agents who share the email")
	command.RunE = func(command *cobra.Command, _ []string) error {
		email, err := parseEmailFlag(*emailText)
		if err != nil {
			return err
		}
		return runWithDatabase(command, func(instance *app.App) error {
			users, err := instance.Accounts.FindUsersToDeactivate(command.Context(), email, *mlsAgentID)
			if err != nil {
				return err
			}
			for _, user := range users {
				if err := instance.Showings.DeactivateUser(command.Context(), user.ID); err != nil {
					return err
				}
				fmt.Fprintf(command.OutOrStdout(), "Deactivated the %s %s.\n", user.Role, user.Name)
			}
			return nil
		})
	}
	return command
}
