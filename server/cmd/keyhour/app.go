package main

import (
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/store"
)

// runWithApp assembles the server with its production dependencies and passes it to operation.
func runWithApp(command *cobra.Command, operation func(instance *app.App) error) error {
	settings, err := config.LoadConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	database, err := store.OpenDatabase(command.Context(), settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Pool.Close()

	dependencies := app.Dependencies{
		Database: database,
		Clock:    func() time.Time { return time.Now().UTC() },
		Logger:   slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)),
	}
	if err := dependencies.ConnectFeed(settings); err != nil {
		return err
	}
	if err := dependencies.ConnectGateways(settings); err != nil {
		return err
	}
	instance, err := app.New(settings, dependencies)
	if err != nil {
		return err
	}
	return operation(instance)
}
