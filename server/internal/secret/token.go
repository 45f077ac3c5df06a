// Package secret creates the random tokens of links. Only their hashes are stored.
package secret

import (
	"crypto/rand"
	"crypto/sha256"
)

// GenerateToken returns a URL-safe token with at least 128 random bits, and its hash.
func GenerateToken() (token string, tokenHash []byte) {
	token = rand.Text()
	return token, HashToken(token)
}

// HashToken returns the value under which token is stored.
func HashToken(token string) []byte {
	tokenHash := sha256.Sum256([]byte(token))
	return tokenHash[:]
}
