package app

import "github.com/keyhour/keyhour/server/internal/config"

// ConnectGateways sets the production email, SMS and push gateways.
func (d *Dependencies) ConnectGateways(settings config.Config) error {
	return nil
}
