package main

import "github.com/spf13/cobra"

func newImportAddressesCommand() *cobra.Command {
	return &cobra.Command{Use: "import-addresses"}
}
