package main

import "github.com/spf13/cobra"

func newCreateOperatorCommand() *cobra.Command {
	return &cobra.Command{Use: "create-operator"}
}
