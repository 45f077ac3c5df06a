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
	"github.com/keyhour/keyhour/server/migrations"
)

// runWithApp assembles the server with its production dependencies and passes it to operation.
func runWithApp(command *cobra.Command, operation func(instance *app.App) error) error {
	settings, err := config.LoadConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, err := openDependencies(command, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer dependencies.Database.Pool.Close()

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

// runWithDatabase requires only DATABASE_URL. Its instance has no feed and no gateways: the
// notifications that operation enqueues are delivered by `keyhour serve`.
func runWithDatabase(command *cobra.Command, operation func(instance *app.App) error) error {
	databaseURL, err := config.LoadDatabaseURL(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, err := openDependencies(command, databaseURL)
	if err != nil {
		return err
	}
	defer dependencies.Database.Pool.Close()

	instance, err := app.New(config.Config{}, dependencies)
	if err != nil {
		return err
	}
	return operation(instance)
}

// openDependencies connects to a database whose schema is current. The caller closes its pool.
func openDependencies(command *cobra.Command, databaseURL string) (app.Dependencies, error) {
	database, err := store.OpenDatabase(command.Context(), databaseURL)
	if err != nil {
		return app.Dependencies{}, err
	}
	if err := migrations.RequireCurrentSchema(command.Context(), database.Pool); err != nil {
		database.Pool.Close()
		return app.Dependencies{}, err
	}
	return app.Dependencies{
		Database: database,
		Clock:    func() time.Time { return time.Now().UTC() },
		Logger:   slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)),
	}, nil
}
