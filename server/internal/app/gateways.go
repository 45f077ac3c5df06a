package app

import (
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/notification"
)

// ConnectGateways sets the production email, SMS and push gateways. d.Database must be set.
func (d *Dependencies) ConnectGateways(settings config.Config) error {
	emailSender, err := notification.NewSMTPSender(settings.SMTPURL, settings.EmailFrom)
	if err != nil {
		return err
	}
	d.Email = emailSender
	d.Push = notification.WebSocketPush{Database: d.Database}
	d.SMS = nil
	if settings.SMSURL != "" {
		d.SMS = notification.KannelSender{
			URL: settings.SMSURL, Username: settings.SMSUsername, Password: settings.SMSPassword, From: settings.SMSFrom,
		}
	}
	return nil
}
