package main

import (
	"github.com/spf13/cobra"

	"github.com/keyhour/keyhour/server/internal/app"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API, the notification workers and the MLS sync",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithApp(command, func(instance *app.App) error { return instance.Serve(command.Context()) })
		},
	}
}
