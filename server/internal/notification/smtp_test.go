package notification

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"github.com/keyhour/keyhour/server/test/testsmtp"
)

const sampleFrom = "Keyhour <showings@keyhour.example>"

func sendSampleEmail(t *testing.T, smtpURL, to string, options ...mail.Option) error {
	sender, err := NewSMTPSender(smtpURL, sampleFrom, options...)
	require.NoError(t, err)
	return sender.Send(t.Context(), Email{To: to, Subject: "Hello", Text: "Hello", HTML: "<p>Hello</p>"})
}

// startSMTPSServer uses the self-signed loopback certificate of httptest.
func startSMTPSServer(t *testing.T) (*testsmtp.Server, *x509.CertPool) {
	httpServer := httptest.NewTLSServer(nil)
	httpServer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(httpServer.Certificate())
	return testsmtp.StartTLSServer(t, &tls.Config{Certificates: httpServer.TLS.Certificates}), roots
}

func TestSMTPRequiresSTARTTLSExceptOnLoopback(t *testing.T) {
	for smtpURL, expected := range map[string]mail.TLSPolicy{
		"smtp://mail.example":      mail.TLSMandatory,
		"smtp://localhost.example": mail.TLSMandatory,
		"smtp://localhost:25":      mail.NoTLS,
		"smtp://127.0.0.1:25":      mail.NoTLS,
		"smtp://[::1]:25":          mail.NoTLS,
	} {
		sender, err := NewSMTPSender(smtpURL, sampleFrom)
		require.NoError(t, err)
		assert.Equal(t, expected.String(), sender.client.TLSPolicy(), smtpURL)
	}
}

func TestSMTPPortDefaultsByScheme(t *testing.T) {
	for smtpURL, expected := range map[string]string{
		"smtp://mail.example":              "mail.example:587",
		"smtps://user:p%40ss@mail.example": "mail.example:465",
		"smtp://[::1]:2525":                "[::1]:2525",
	} {
		sender, err := NewSMTPSender(smtpURL, sampleFrom)
		require.NoError(t, err)
		assert.Equal(t, expected, sender.client.ServerAddr())
	}
}

func TestSMTPInvalidURLIsNamedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"", "https://mail.example", "smtp://", "smtp://user:secret@mail.example:99999", "smtp://user:secret%@mail.example"} {
		_, err := NewSMTPSender(smtpURL, sampleFrom)
		require.ErrorContains(t, err, "SMTP_URL is invalid", smtpURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestSMTPInvalidSenderIsNamed(t *testing.T) {
	_, err := NewSMTPSender("smtp://mail.example", "Keyhour")

	assert.ErrorContains(t, err, "EMAIL_FROM is invalid")
}

func TestSMTPDeliversOverImplicitTLS(t *testing.T) {
	server, roots := startSMTPSServer(t)

	require.NoError(t, sendSampleEmail(t, server.URL, "dana@example.com", mail.WithTLSConfig(&tls.Config{RootCAs: roots})))

	assert.Len(t, server.ListMessagesTo("dana@example.com"), 1)
}

func TestSMTPRefusesUntrustedCertificate(t *testing.T) {
	server, _ := startSMTPSServer(t)

	assert.ErrorContains(t, sendSampleEmail(t, server.URL, "dana@example.com"), "certificate")
}

func TestSMTPUnknownMailboxIsPermanent(t *testing.T) {
	assert.ErrorIs(t, sendSampleEmail(t, testsmtp.StartServer(t).URL, testsmtp.UnknownAddress), ErrRejected)
}

func TestSMTPBusyMailboxIsTemporary(t *testing.T) {
	err := sendSampleEmail(t, testsmtp.StartServer(t).URL, testsmtp.BusyAddress)

	require.Error(t, err)
	assert.NotErrorIs(t, err, ErrRejected)
}
