package main

import (
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/migrations"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database at DATABASE_URL to the current schema",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			databaseURL, err := config.LoadDatabaseURL(env.ToMap(os.Environ()))
			if err != nil {
				return err
			}
			if err := migrations.ApplyMigrations(command.Context(), databaseURL); err != nil {
				return err
			}
			fmt.Fprintln(command.OutOrStdout(), "The schema is current.")
			return nil
		},
	}
}
