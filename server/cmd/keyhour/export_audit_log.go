package main

import "github.com/spf13/cobra"

func newExportAuditLogCommand() *cobra.Command {
	return &cobra.Command{Use: "export-audit-log"}
}
