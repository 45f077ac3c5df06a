package fakemls

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/keyhour/keyhour/server/internal/config"
)

// BearerToken is the MLS_TOKEN of the vendors that accept a fixed token.
const BearerToken = "fake-mls-token"

const (
	clientID          = "fake-mls-client"
	clientSecret      = "fake-mls-secret"
	originatingSystem = "fakemls"
)

// Configure sets the MLS_* settings with which a client reads this feed at rootURL.
func (s *Server) Configure(settings *config.Config, rootURL string) {
	settings.MLSURL, settings.MLSVendor, settings.MLSToken = rootURL, s.vendorName, BearerToken
	if s.rules.requiresClientCredentials {
		settings.MLSToken = ""
		settings.MLSClientID, settings.MLSClientSecret, settings.MLSTokenURL = clientID, clientSecret, rootURL+"/token"
	}
	if s.rules.requiresOriginatingSystem {
		settings.MLSOriginatingSystem = originatingSystem
	}
}

// RevokeTokens makes every current token invalid.
func (s *Server) RevokeTokens() {
	s.runLocked(func() { clear(s.validTokens) })
}

// CountIssuedTokens returns the number of successful client credentials grants.
func (s *Server) CountIssuedTokens() (tokenCount int) {
	s.runLocked(func() { tokenCount = s.issuedTokenCount })
	return tokenCount
}

func (s *Server) issueToken(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	if request.PostFormValue("grant_type") != "client_credentials" || request.PostFormValue("scope") != s.rules.requiredScope ||
		request.PostFormValue("client_id") != clientID || request.PostFormValue("client_secret") != clientSecret {
		writer.WriteHeader(http.StatusBadRequest)
		fmt.Fprint(writer, `{"error": "invalid_client"}`)
		return
	}
	s.runLocked(func() {
		s.issuedTokenCount++
		token := fmt.Sprintf("issued-token-%d", s.issuedTokenCount)
		s.validTokens[token] = true
		fmt.Fprintf(writer, `{"access_token": %q, "token_type": "Bearer", "expires_in": 28800}`, token)
	})
}

func (s *Server) isAuthorized(request *http.Request) bool {
	token, hasScheme := strings.CutPrefix(request.Header.Get("Authorization"), "Bearer ")
	return hasScheme && s.validTokens[token]
}
