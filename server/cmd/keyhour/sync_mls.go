package main

import "github.com/spf13/cobra"

func newSyncMLSCommand() *cobra.Command {
	return &cobra.Command{Use: "sync-mls"}
}
