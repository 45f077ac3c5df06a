package main

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/migrations"
)

const connectTimeout = 5 * time.Second

var errForeignDatabase = errors.New("the database at DATABASE_URL has tables that the dev server did not create: name a new or empty database")

// prepareDatabase creates and migrates the database, and returns when it was seeded, or nil if it now
// needs seeding. The table dev_seed marks the databases that the dev server may use and reset.
func prepareDatabase(ctx context.Context, databaseURL string, shouldReset bool) (*time.Time, error) {
	connection, err := connectOrCreateDatabase(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	defer connection.Close(ctx)

	seededAt, err := getSeedTime(ctx, connection)
	if err != nil {
		return nil, err
	}
	if shouldReset || seededAt == nil {
		seededAt = nil
		_, err := connection.Exec(ctx, `DROP SCHEMA public CASCADE; CREATE SCHEMA public; CREATE TABLE public.dev_seed (seeded_at timestamptz)`)
		if err != nil {
			return nil, fmt.Errorf("empty the database at DATABASE_URL: %w", err)
		}
	}
	return seededAt, migrations.ApplyMigrations(ctx, databaseURL)
}

// getSeedTime returns nil for an empty database and after an interrupted seeding.
func getSeedTime(ctx context.Context, connection *pgx.Conn) (seededAt *time.Time, err error) {
	var hasTables, hasMarker bool
	err = connection.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')),
			to_regclass('public.dev_seed') IS NOT NULL`).Scan(&hasTables, &hasMarker)
	switch {
	case err != nil:
		return nil, fmt.Errorf("inspect the database at DATABASE_URL: %w", err)
	case !hasTables:
		return nil, nil
	case !hasMarker:
		return nil, errForeignDatabase
	}
	err = connection.QueryRow(ctx, `SELECT max(seeded_at) FROM public.dev_seed`).Scan(&seededAt)
	return seededAt, err
}

func recordSeedTime(ctx context.Context, database *store.Database, seededAt time.Time) error {
	_, err := database.Pool.Exec(ctx, `INSERT INTO public.dev_seed VALUES ($1)`, seededAt)
	return err
}

func connectOrCreateDatabase(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == pgerrcode.InvalidCatalogName {
		if err := createDatabase(ctx, connectionConfig); err != nil {
			return nil, fmt.Errorf("create the database at DATABASE_URL: %w", err)
		}
		connection, err = pgx.ConnectConfig(ctx, connectionConfig)
	}
	if err != nil {
		// pgx reports each connection attempt on a line of its own.
		lastAttempt := strings.TrimSpace(err.Error()[strings.LastIndex(err.Error(), "\n")+1:])
		return nil, fmt.Errorf("cannot connect to PostgreSQL: start it, or set DATABASE_URL to its address (%s)", lastAttempt)
	}
	return connection, nil
}

func createDatabase(ctx context.Context, connectionConfig *pgx.ConnConfig) error {
	maintenanceConfig := connectionConfig.Copy()
	maintenanceConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{connectionConfig.Database}.Sanitize())
	return err
}
