package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLANHostIsPrivateThenPublicThenLocalhost(t *testing.T) {
	for expected, hosts := range map[string][]string{
		"192.168.1.7": {"127.0.0.1", "192.0.2.2", "192.168.1.7", "172.17.0.1"},
		"192.0.2.2":   {"127.0.0.1", "fd00::2", "192.0.2.2"},
		"localhost":   {"127.0.0.1", "::1"},
	} {
		var addresses []net.Addr
		for _, host := range hosts {
			addresses = append(addresses, &net.IPNet{IP: net.ParseIP(host)})
		}
		assert.Equal(t, expected, selectLANHost(addresses))
	}
}
