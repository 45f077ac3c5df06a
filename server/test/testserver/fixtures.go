package testserver

import (
	"fmt"
	"strconv"
	"strings"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
)

var fixtureCount atomic.Int32

// User is an account and a client with its session.
type User struct {
	Client
	ID    uuid.UUID
	Name  string
	Email string
	Phone string
	Token string
}

// Contact is an owner or occupant.
type Contact struct {
	ID    uuid.UUID
	Email string
	Phone string
}

// CreateAgent adds a roster member and signs them in.
func (s *Server) CreateAgent(name string) User {
	s.t.Helper()
	agent := s.CreateUser(store.UserRoleAgent, name)
	s.ExecuteSQL(`
		UPDATE users SET office_name = 'Harbor Realty', member_key = $2, mls_agent_id = $2, license_no = $2, is_license_from_roster = true
		WHERE id = $1`, agent.ID, fmt.Sprintf("SL%06d", fixtureCount.Add(1)))
	return agent
}

// CreateOperator adds a call center operator and signs them in.
func (s *Server) CreateOperator(name string) User {
	s.t.Helper()
	return s.CreateUser(store.UserRoleOperator, name)
}

// CreateUser adds an account without a password and signs it in.
func (s *Server) CreateUser(role store.UserRole, name string) User {
	s.t.Helper()
	user := User{ID: uuid.New(), Name: name, Email: buildEmail(name), Phone: generatePhone()}
	s.ExecuteSQL(`INSERT INTO users (id, role, name, email, phone, created_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		user.ID, role, name, user.Email, user.Phone, s.Clock.Now())
	user.Token = s.CreateSession(user.ID, store.SignInMethodPassword)
	user.Client = s.NewClient().WithToken(user.Token)
	return user
}

// CreateSession returns the token of a new session of the account with userID.
func (s *Server) CreateSession(userID uuid.UUID, method store.SignInMethod) (token string) {
	s.t.Helper()
	require.NoError(s.t, s.Database.RunTransaction(s.t.Context(), func(tx pgx.Tx) (err error) {
		token, err = s.App.Accounts.CreateSession(s.t.Context(), tx, userID, method)
		return err
	}))
	return token
}

// CreateListing adds an active listing of listingAgent and returns its MLS number. It is open 9–18 in
// TimeZone, for one showing at a time, without minimum notice.
func (s *Server) CreateListing(listingAgent User, approvalMode store.ApprovalMode) string {
	s.t.Helper()
	mlsNumber := strconv.Itoa(70000000 + int(fixtureCount.Add(1)))
	s.ExecuteSQL(`
		INSERT INTO listings (mls_number, listing_key, address, city, state, postal_code, lat, lng, price, beds, baths,
			status, feed_time_zone, listed_at, modified_at, approval_mode, close_hour, min_notice_min)
		VALUES ($1, $1, '42 Lakeview Ave', 'Chicago', 'IL', '60614', 41.92, -87.65, 750000, 3, 2,
			'active', $2, $3, $3, $4, 18, 0)`, mlsNumber, TimeZone, s.Clock.Now(), approvalMode)
	s.ExecuteSQL(`INSERT INTO listing_managers (mls_number, user_id, role) VALUES ($1, $2, 'listingAgent')`,
		mlsNumber, listingAgent.ID)
	return mlsNumber
}

// CreateOccupant adds a contact who gets SMS and email, and who must confirm in mode agentOccupant.
func (s *Server) CreateOccupant(mlsNumber, name string) Contact {
	s.t.Helper()
	contact := Contact{ID: store.GenerateID(), Email: buildEmail(name), Phone: generatePhone()}
	s.ExecuteSQL(`
		INSERT INTO listing_contacts (id, mls_number, kind, name, phone, email, notify_sms, notify_email, must_confirm)
		VALUES ($1, $2, 'occupant', $3, $4, $5, true, true, true)`, contact.ID, mlsNumber, name, contact.Phone, contact.Email)
	return contact
}

// RequestShowing submits a request for 30 minutes.
func (c Client) RequestShowing(mlsNumber string, start time.Time) Response {
	c.server.t.Helper()
	return c.Post("/showings", JSON{"mlsNumber": mlsNumber, "start": start, "durationMin": 30})
}

// BookShowing submits a request for 30 minutes that must succeed.
func (c Client) BookShowing(mlsNumber string, start time.Time) openapi.Showing {
	c.server.t.Helper()
	return DecodeBody[openapi.Showing](c.RequestShowing(mlsNumber, start))
}

func buildEmail(name string) string {
	return strings.ReplaceAll(strings.ToLower(name), " ", ".") + "@example.com"
}

func generatePhone() string {
	return fmt.Sprintf("+1312555%04d", fixtureCount.Add(1)%10000)
}
