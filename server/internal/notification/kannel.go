package notification

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
	"time"
)

const (
	kannelTimeout       = 10 * time.Second
	maxKannelReplyBytes = 512
	kannelCodingGSM     = "0"
	kannelCodingUCS2    = "2"
)

var (
	e164Pattern = regexp.MustCompile(`^\+[1-9]\d{6,14}$`)
	// gsmPattern matches the ASCII characters of the GSM 03.38 basic alphabet. With coding 0, Kannel
	// replaces a character that the SMS center's alphabet lacks by "?".
	gsmPattern = regexp.MustCompile(`^[\n\r -Z_a-z]*$`)

	// kannelClient follows no redirect, because the credentials are in headers that Go would forward.
	kannelClient = &http.Client{
		Timeout:       kannelTimeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
)

// KannelSender is the production SMSSender. Its sendsms-user group needs concatenation = true and
// max-messages = 20, or Kannel cuts long messages.
type KannelSender struct {
	// URL is the gateway's /cgi-bin/sendsms.
	URL      string
	Username string
	Password string
	// From is empty to use the gateway's default sender.
	From string
}

// Send implements SMSSender. A malformed number and the replies 400 and 403 are ErrRejected.
func (k KannelSender) Send(ctx context.Context, sms SMS) error {
	// Kannel accepts a number with spaces and sends the text to each fragment.
	if !e164Pattern.MatchString(sms.To) {
		return fmt.Errorf("%w: the recipient is not an E.164 number", ErrRejected)
	}
	request, err := k.buildRequest(ctx, sms)
	if err != nil {
		return fmt.Errorf("build request to SMS_URL: %w", err)
	}
	response, err := kannelClient.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, whose query can hold credentials.
		return fmt.Errorf("post to SMS_URL: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	reply, _ := io.ReadAll(io.LimitReader(response.Body, maxKannelReplyBytes))

	switch response.StatusCode {
	case http.StatusAccepted:
		return nil
	case http.StatusBadRequest, http.StatusForbidden:
		return fmt.Errorf("%w: SMS_URL replied %d %q", ErrRejected, response.StatusCode, reply)
	default:
		return fmt.Errorf("SMS_URL replied %d %q", response.StatusCode, reply)
	}
}

func (k KannelSender) buildRequest(ctx context.Context, sms SMS) (*http.Request, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, k.URL, strings.NewReader(sms.Text))
	if err != nil {
		return nil, err
	}
	coding := kannelCodingUCS2
	if gsmPattern.MatchString(sms.Text) {
		coding = kannelCodingGSM
	}
	request.Header.Set("Content-Type", "text/plain; charset=UTF-8")
	request.Header.Set("X-Kannel-Username", k.Username)
	request.Header.Set("X-Kannel-Password", k.Password)
	request.Header.Set("X-Kannel-To", sms.To)
	request.Header.Set("X-Kannel-Coding", coding)
	if k.From != "" {
		request.Header.Set("X-Kannel-From", k.From)
	}
	return request, nil
}
