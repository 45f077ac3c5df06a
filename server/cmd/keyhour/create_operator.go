package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"github.com/keyhour/keyhour/server/internal/app"
)

func newCreateOperatorCommand() *cobra.Command {
	command := &cobra.Command{
		Use:     "create-operator",
		Short:   "Create a call center operator",
		Long:    "Create a call center operator, who first signs in with a code sent to the email. Requires only DATABASE_URL.",
		Example: `  keyhour create-operator --email dana@example.com --name "Dana Ortiz"`,
		Args:    cobra.NoArgs,
	}
	emailText := addRequiredFlag(command, "email", "an email address that no account has")
	name := addRequiredFlag(command, "name", "the name that agents see in a showing's history")
	command.RunE = func(command *cobra.Command, _ []string) error {
		email, err := parseEmailFlag(*emailText)
		if err != nil {
			return err
		}
		return runWithDatabase(command, func(instance *app.App) error {
			if err := instance.Accounts.CreateOperator(command.Context(), *name, email); err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Created the operator %s, who can now sign in with a code.\n", email)
			return nil
		})
	}
	return command
}
