package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

func newExportAuditLogCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "export-audit-log",
		Short: "Write the audit log of a date range as CSV",
		Long: "Write the audit log of a date range to standard output as CSV, oldest entry first.\n" +
			"Text that a spreadsheet would run as a formula is prefixed with an apostrophe. Requires only DATABASE_URL.",
		Example: "  keyhour export-audit-log --from 2027-06-01 --to 2027-06-30 --time-zone America/New_York > june.csv",
		Args:    cobra.NoArgs,
	}
	firstDate := addRequiredFlag(command, "from", "the first day")
	lastDate := addRequiredFlag(command, "to", "the last day, which is included")
	timeZone := command.Flags().String("time-zone", "UTC", "the IANA zone of the days and of the exported times")
	command.RunE = func(command *cobra.Command, _ []string) error {
		start, end, err := parseDateRange(*firstDate, *lastDate, *timeZone)
		if err != nil {
			return err
		}
		return runWithDatabase(command, func(instance *app.App) error {
			return instance.Operators.ExportAuditLog(command.Context(), command.OutOrStdout(), start, end)
		})
	}
	return command
}

// parseDateRange returns the half-open interval that covers firstDate through lastDate.
func parseDateRange(firstDate, lastDate, timeZone string) (start, end time.Time, err error) {
	location, err := timezone.LoadLocation(timeZone)
	if err != nil {
		return start, end, fmt.Errorf("--time-zone is invalid: %q is not an IANA name, such as America/New_York", timeZone)
	}
	if start, err = parseDateFlag("from", firstDate, location); err != nil {
		return start, end, err
	}
	if end, err = parseDateFlag("to", lastDate, location); err != nil {
		return start, end, err
	}
	if end.Before(start) {
		return start, end, fmt.Errorf("--to %s is before --from %s", end.Format(time.DateOnly), start.Format(time.DateOnly))
	}
	return start, end.AddDate(0, 0, 1), nil
}
