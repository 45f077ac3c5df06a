package secret

import "strings"

// RedactError removes value from the message of err. A gateway's error can quote what it refused, and
// errors are logged and stored with their job.
func RedactError(err error, value string) error {
	if err == nil || value == "" {
		return err
	}
	return &redactedError{message: strings.ReplaceAll(err.Error(), value, "[redacted]"), cause: err}
}

type redactedError struct {
	message string
	cause   error
}

func (e *redactedError) Error() string { return e.message }
func (e *redactedError) Unwrap() error { return e.cause }
