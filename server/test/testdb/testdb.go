// Package testdb gives each test its own migrated PostgreSQL database.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/migrations"
)

// databaseSlots keeps parallel tests within PostgreSQL's default of 100 connections.
var databaseSlots = make(chan struct{}, 4)

// CreateDatabase returns the URL of a new database on the server at DATABASE_URL, or on the local
// server. The database is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseSlots <- struct{}{}
	t.Cleanup(func() { <-databaseSlots })

	server, err := pgconn.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost"))
	require.NoError(t, err, "DATABASE_URL is invalid")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		Options:                   "sslmode=disable",
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return migrations.ApplyMigrations(ctx, template.URL())
}
