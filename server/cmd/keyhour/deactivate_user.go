package main

import "github.com/spf13/cobra"

func newDeactivateUserCommand() *cobra.Command {
	return &cobra.Command{Use: "deactivate-user"}
}
