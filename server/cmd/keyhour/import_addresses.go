package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/spf13/cobra"
	"golang.org/x/time/rate"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/identity"
)

const importProgressInterval = 2 * time.Second

func newImportAddressesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "import-addresses FILE",
		Short: "Add an OpenAddresses CSV file to the address index",
		Long: "Add an OpenAddresses CSV file to the address index.\n\n" +
			"Each row needs LON, LAT, NUMBER and STREET, and CITY or POSTCODE. REGION is optional.\n" +
			"The units of a building become one address. Importing a file again adds no duplicates.",
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runWithDatabase(command, func(instance *app.App) error {
				return importAddressFile(command, instance.Geocoder, arguments[0])
			})
		},
	}
}

func importAddressFile(command *cobra.Command, geocoder *geocode.Service, path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	progressLimiter := rate.Sometimes{Interval: importProgressInterval}
	printProgress := func(importedRowCount int) {
		progressLimiter.Do(func() { command.PrintErrf("Rows imported so far: %d\n", importedRowCount) })
	}
	report, err := geocoder.ImportAddresses(command.Context(), file, printProgress)
	printImportReport(command.OutOrStdout(), report)
	if report.ImportedRowCount == 0 {
		return errors.Join(fmt.Errorf("no address was imported from %s", path), err)
	}
	// An interrupted import keeps its committed batches, so it is audited too.
	return errors.Join(err, auditImport(context.WithoutCancel(command.Context()), geocoder, path))
}

func printImportReport(output io.Writer, report geocode.ImportReport) {
	fmt.Fprintf(output, "Rows imported: %d\nNew addresses: %d\n", report.ImportedRowCount, report.AddedAddressCount)
	for _, skipped := range report.Skipped {
		fmt.Fprintf(output, "Rows skipped: %d, first on line %d: %s\n", skipped.RowCount, skipped.FirstLineNumber, skipped.Reason)
	}
}

func auditImport(ctx context.Context, geocoder *geocode.Service, path string) error {
	return geocoder.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		return audit.RecordEntry(ctx, tx, identity.System, audit.Entry{
			Action: audit.AddressesImport, EntityID: filepath.Base(path), At: time.Now(),
		})
	})
}
