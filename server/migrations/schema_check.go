package migrations

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// RequireCurrentSchema returns an error unless every migration of this binary has been applied. It
// accepts a newer schema, so that instances can be upgraded one at a time. It writes nothing.
func RequireCurrentSchema(ctx context.Context, pool *pgxpool.Pool) error {
	requiredVersion, err := getLatestVersion()
	if err != nil {
		return err
	}
	appliedVersion, err := getAppliedVersion(ctx, pool)
	if err != nil {
		return err
	}
	if appliedVersion < requiredVersion {
		return fmt.Errorf("database schema is at version %d, expected %d: run `keyhour migrate`", appliedVersion, requiredVersion)
	}

	queueMigrator, err := newQueueMigrator(pool)
	if err != nil {
		return err
	}
	validation, err := queueMigrator.Validate(ctx, nil)
	if err != nil {
		return fmt.Errorf("read job queue schema version: %w", err)
	}
	if !validation.OK {
		return errors.New("job queue schema is behind: run `keyhour migrate`")
	}
	return nil
}

func getLatestVersion() (uint, error) {
	entries, err := Files.ReadDir(".")
	if err != nil {
		return 0, fmt.Errorf("read migrations: %w", err)
	}
	fileName := entries[len(entries)-1].Name()
	migration, err := source.Parse(fileName)
	if err != nil {
		return 0, fmt.Errorf("parse migration name %s: %w", fileName, err)
	}
	return migration.Version, nil
}

// getAppliedVersion queries golang-migrate's table itself, because its driver creates the table on open.
func getAppliedVersion(ctx context.Context, pool *pgxpool.Pool) (uint, error) {
	var version uint
	var isDirty bool
	err := pool.QueryRow(ctx, "SELECT version, dirty FROM schema_migrations").Scan(&version, &isDirty)
	pgError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	switch {
	case errors.Is(err, pgx.ErrNoRows), isPostgresError && pgError.Code == pgerrcode.UndefinedTable:
		return 0, nil
	case err != nil:
		return 0, fmt.Errorf("read schema version: %w", err)
	case isDirty:
		return 0, fmt.Errorf("migration %d is incomplete: `keyhour migrate` is still running or has failed", version)
	}
	return version, nil
}
