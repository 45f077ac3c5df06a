package main

import (
	"cmp"
	"context"
	"fmt"
	"net"
	"strings"

	"github.com/keyhour/keyhour/server/dev/seed"
	"github.com/keyhour/keyhour/server/internal/config"
)

func loadSettings(environment map[string]string) (config.Config, error) {
	settings := config.Config{
		Database:        config.Database{DatabaseURL: cmp.Or(environment["DATABASE_URL"], "postgres://localhost/keyhour_dev")},
		HTTPAddress:     cmp.Or(environment["HTTP_ADDRESS"], ":8080"),
		JWTSecret:       "the dev server's secret, which protects nothing",
		DefaultTimeZone: seed.TimeZone,
		SupportPhone:    "+18005550100",
	}
	host, port, err := net.SplitHostPort(settings.HTTPAddress)
	if err != nil {
		return settings, fmt.Errorf("HTTP_ADDRESS is invalid: %w", err)
	}
	if host == "" || net.ParseIP(host).IsUnspecified() {
		addresses, err := net.InterfaceAddrs()
		if err != nil {
			return settings, fmt.Errorf("list network addresses: %w", err)
		}
		host = selectLANHost(addresses)
	}
	settings.PublicURL = strings.TrimRight(cmp.Or(environment["PUBLIC_URL"], "http://"+net.JoinHostPort(host, port)), "/")
	return settings, nil
}

// selectLANHost returns the IPv4 address at which a phone reaches this machine, preferring a private one.
func selectLANHost(addresses []net.Addr) string {
	host := "localhost"
	for _, address := range addresses {
		network, ok := address.(*net.IPNet)
		if !ok || network.IP.To4() == nil || !network.IP.IsGlobalUnicast() {
			continue
		}
		if host = network.IP.String(); network.IP.IsPrivate() {
			break
		}
	}
	return host
}

func checkAddressIsFree(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	return listener.Close()
}
