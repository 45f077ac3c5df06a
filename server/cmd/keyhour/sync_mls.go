package main

import (
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
)

func newSyncMLSCommand() *cobra.Command {
	var options mls.SyncOptions
	command := &cobra.Command{
		Use:   "sync-mls",
		Short: "Read the members and listings that changed in the MLS feed",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			options.ReportProgress = func(resource reso.Resource, readCount int) {
				fmt.Fprintf(command.ErrOrStderr(), "Reading %s: %d\n", resource, readCount)
			}
			return runWithApp(command, func(instance *app.App) error {
				report, err := instance.MLS.SyncFeed(command.Context(), options)
				printSyncReport(command.OutOrStdout(), report)
				return err
			})
		},
	}
	command.Flags().BoolVar(&options.IsFull, "full", false, "read every record again, and remove those that have left the feed")
	command.Flags().BoolVar(&options.AllowsMassRemoval, "allow-mass-removal", false, "with --full, remove them even if they are over a tenth of all records")
	return command
}

func printSyncReport(output io.Writer, report mls.Report) {
	printSyncCounts(output, "Members", report.Members)
	printSyncCounts(output, "Listings", report.Listings)
	for _, email := range report.SharedEmails {
		fmt.Fprintf(output, "Shared email, which signs no agent in: %s\n", email)
	}
	for _, warning := range report.Warnings {
		fmt.Fprintf(output, "Warning: %s\n", warning)
	}
}

func printSyncCounts(output io.Writer, title string, counts mls.Counts) {
	fmt.Fprintf(output, "%s: %d read, %d changed\n", title, counts.Read, counts.Changed)
	for _, skipped := range counts.Skipped {
		fmt.Fprintf(output, "  %d skipped: %s", skipped.Count, skipped.Reason)
		if len(skipped.ExampleKeys) > 0 {
			fmt.Fprintf(output, ", for example %q", skipped.ExampleKeys)
		}
		fmt.Fprintln(output)
	}
}
