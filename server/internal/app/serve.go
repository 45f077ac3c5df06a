package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const shutdownTimeout = 20 * time.Second

// Serve runs the API, the workers and the MLS schedule. When ctx ends it waits for running requests
// and jobs, up to shutdownTimeout.
func (a *App) Serve(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, "HTTP_ADDRESS", a.config.HTTPAddress, a.Handler) })
	if a.config.MetricsAddress != "" {
		group.Go(func() error {
			return a.serveHTTP(ctx, "METRICS_ADDRESS", a.config.MetricsAddress, a.newMetricsHandler())
		})
	}
	group.Go(func() error { return a.RunWorkers(ctx) })
	group.Go(func() error { return a.runSyncSchedule(ctx) })
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, variableName, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", variableName, err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       15 * time.Second,
		WriteTimeout:      30 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	a.logger.InfoContext(ctx, "listening", "variable", variableName, "address", listener.Addr().String())

	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return fmt.Errorf("serve %s: %w", variableName, err)
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(shutdownContext), server.Close())
	}
}
