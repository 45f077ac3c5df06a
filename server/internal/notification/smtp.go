package notification

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail"
)

const (
	smtpTimeout = 10 * time.Second
	// minPermanentSMTPCode is the lowest reply code of a permanent failure.
	minPermanentSMTPCode = 500
)

// SMTPSender is the production EmailSender. It opens one connection per message.
type SMTPSender struct {
	client *mail.Client
	from   *netmail.Address
}

// NewSMTPSender returns a sender for smtpURL without connecting. smtps:// is implicit TLS, and smtp://
// requires STARTTLS except on a loopback host. Errors name the variable and omit the URL's password.
func NewSMTPSender(smtpURL, from string, extraOptions ...mail.Option) (*SMTPSender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("EMAIL_FROM is invalid: %w", err)
	}
	server, err := url.Parse(smtpURL)
	if err != nil || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL is invalid: expected smtp:// or smtps:// and [user:password@]host[:port]")
	}
	options, err := buildSMTPOptions(server)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL is invalid: %w", err)
	}
	// go-mail joins host and port by itself, so an IPv6 address keeps its brackets.
	host := strings.TrimSuffix(server.Host, ":"+server.Port())
	client, err := mail.NewClient(host, append(options, extraOptions...)...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL is invalid: %w", err)
	}
	return &SMTPSender{client: client, from: fromAddress}, nil
}

func buildSMTPOptions(server *url.URL) ([]mail.Option, error) {
	options := []mail.Option{mail.WithTimeout(smtpTimeout), mail.WithPort(mail.DefaultPortTLS), mail.WithTLSPolicy(mail.TLSMandatory)}
	authentication := mail.SMTPAuthAutoDiscover
	if server.Scheme == "smtps" {
		options = append(options, mail.WithSSL(), mail.WithPort(mail.DefaultPortSSL))
	} else if isLoopbackHost(server.Hostname()) {
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
		authentication = mail.SMTPAuthPlainNoEnc
	}
	if server.Port() != "" {
		port, err := strconv.Atoi(server.Port())
		if err != nil {
			return nil, fmt.Errorf("parse port: %w", err)
		}
		options = append(options, mail.WithPort(port))
	}
	if server.User != nil {
		password, _ := server.User.Password()
		options = append(options, mail.WithSMTPAuth(authentication), mail.WithUsername(server.User.Username()), mail.WithPassword(password))
	}
	return options, nil
}

func isLoopbackHost(host string) bool {
	return strings.EqualFold(host, "localhost") || net.ParseIP(host).IsLoopback()
}

// Send implements EmailSender. An address that is malformed or permanently refused is ErrRejected.
func (s *SMTPSender) Send(ctx context.Context, email Email) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.To(email.To); err != nil {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	message.FromMailAddress(s.from)
	// The default Message-ID would contain the server's host name.
	message.SetMessageIDWithValue(uuid.NewString() + s.from.Address[strings.LastIndex(s.from.Address, "@"):])
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.Subject(email.Subject)
	message.SetBodyString(mail.TypeTextPlain, email.Text)
	message.AddAlternativeString(mail.TypeTextHTML, email.HTML)

	err := s.client.DialAndSendWithContext(ctx, message)
	if err == nil || message.IsDelivered() {
		// An error after the server accepted the message must not cause a second send.
		return nil //nolint:nilerr
	}
	if sendError, ok := errors.AsType[*mail.SendError](err); ok && sendError.Reason == mail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentSMTPCode {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	return fmt.Errorf("send email through SMTP_URL: %w", err)
}
