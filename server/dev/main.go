// Command dev runs the server for development, with a seeded database and with fakes for the MLS
// feed, email, SMS and push. It reads DATABASE_URL, HTTP_ADDRESS and PUBLIC_URL.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"github.com/keyhour/keyhour/server/dev/seed"
)

type options struct {
	shouldReset    bool
	shouldSkipSeed bool
	photoDirectory string
	startTime      time.Time
}

func main() {
	var options options
	flag.BoolVar(&options.shouldReset, "reset", false, "discard the dev data and seed a new week")
	flag.BoolVar(&options.shouldSkipSeed, "no-seed", false, "put no sample data into the database or the feed")
	flag.StringVar(&options.photoDirectory, "photos", "", "`directory` of JPEG or PNG files to show instead of the illustrations")
	flag.Func("clock", "RFC 3339 `instant` at which the clock starts (default now)", func(value string) error {
		return options.startTime.UnmarshalText([]byte(value))
	})
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, options)
	isInterrupted := ctx.Err() != nil
	stop()
	if err != nil && !isInterrupted {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, options options) error {
	settings, err := loadSettings(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	// A second dev server must fail before it can reset the database of the first.
	if err := checkAddressIsFree(ctx, settings.HTTPAddress); err != nil {
		return err
	}
	server, err := openServer(ctx, settings, options)
	if err != nil {
		return err
	}
	defer server.Close()
	printSummary(server)
	go server.runScheduler(ctx)
	return server.instance.Serve(ctx)
}

// printSummary ends with the line that dev/start.ts waits for.
func printSummary(server *devServer) {
	fmt.Printf("\nTest logins (password %s):\n", seed.Password)
	for _, login := range seed.Logins {
		fmt.Printf("  %-20s %s\n", login.Email, login.Description)
	}
	fmt.Printf("\nSent email, SMS and push: %s/dev/outbox\n", server.settings.PublicURL)
	fmt.Printf("The data was seeded on %s. Add --reset for a new week.\n", server.source.SeededAt.Local().Format("Monday, January 2"))
	fmt.Printf("Keyhour dev server: %s\n", server.settings.PublicURL)
}
