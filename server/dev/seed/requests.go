package seed

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/store"
)

// anonymous is the email of a request without a session.
const anonymous = ""

type object = map[string]any

// sendRequest calls route, such as "POST /showings", as the user with email. It decodes the response
// into result unless that is nil.
func (s *seeder) sendRequest(email, route string, body object, result any) {
	encodedBody, err := json.Marshal(body)
	s.recordError(err)
	method, path, _ := strings.Cut(route, " ")
	request := httptest.NewRequestWithContext(s.ctx, method, path, bytes.NewReader(encodedBody))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Accept", "application/json")
	if email != anonymous {
		request.Header.Set("Authorization", "Bearer "+s.getSessionToken(email))
	}
	if s.err != nil {
		return
	}

	response := httptest.NewRecorder()
	s.App.Handler.ServeHTTP(response, request)
	if response.Code >= http.StatusMultipleChoices {
		s.recordError(fmt.Errorf("%s %s as %q returned %d: %s", route, encodedBody, email, response.Code, response.Body))
	} else if result != nil {
		s.recordError(json.Unmarshal(response.Body.Bytes(), result))
	}
}

func (s *seeder) getSessionToken(email string) string {
	if s.tokens[email] == "" {
		userID := s.findUserID(email)
		s.recordError(s.Database.RunTransaction(s.ctx, func(tx pgx.Tx) (err error) {
			s.tokens[email], err = s.App.Accounts.CreateSession(s.ctx, tx, userID, store.SignInMethodCode)
			return err
		}))
	}
	return s.tokens[email]
}

func (s *seeder) findUserID(email string) uuid.UUID {
	var userID uuid.UUID
	if err := s.Database.Pool.QueryRow(s.ctx, "SELECT id FROM users WHERE email = $1", email).Scan(&userID); err != nil {
		s.recordError(fmt.Errorf("find user %q: %w", email, err))
	}
	return userID
}

// findLinkToken returns the token of the latest link under pathPrefix that recipient was sent.
func (s *seeder) findLinkToken(recipient person, pathPrefix string) string {
	for _, message := range s.Outbox.ListMessages(recipient.getEmail()) {
		for _, link := range message.Links {
			if _, token, isMatch := strings.Cut(link, pathPrefix); isMatch {
				return token
			}
		}
	}
	s.recordError(fmt.Errorf("no link to %s was sent to %s", pathPrefix, recipient.getEmail()))
	return ""
}
