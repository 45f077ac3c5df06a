package account

import (
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/contactinfo"
)

// maxCredentialBytes is bcrypt's limit. Its comparison ignores any further bytes.
const maxCredentialBytes = 72

// hashCredential hashes a password or a sign-in code.
func hashCredential(credential string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(credential), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash credential: %w", err)
	}
	return string(hash), nil
}

// verifyCredential reports whether credential matches hash. An empty hash matches nothing and costs
// the same work, so response times do not reveal which accounts exist.
func verifyCredential(hash, credential string) bool {
	if len(credential) > maxCredentialBytes {
		return false
	}
	if hash == "" {
		_, _ = hashCredential(credential)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(credential)) == nil
}

func parseEmail(text string) (string, error) {
	email, isValid := contactinfo.NormalizeEmail(text)
	if !isValid {
		return "", apperror.ErrInvalidEmail
	}
	return email, nil
}
