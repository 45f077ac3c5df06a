// Command keyhour runs and administers the Keyhour server.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:               "keyhour",
		Short:             "The Keyhour server. Settings come from environment variables.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	command.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newSyncMLSCommand(),
		newCreateOperatorCommand(),
		newDeactivateUserCommand(),
		newImportAddressesCommand(),
		newExportAuditLogCommand(),
	)
	return command
}
