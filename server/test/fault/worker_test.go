package fault_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// startCount is small, so that the workers compete for the same slots.
const startCount = 16

// worker is one showing agent. No other worker changes its showings, so the responses that it got
// determine exactly what the database must hold.
type worker struct {
	cluster      *cluster
	listings     []listing
	firstStart   time.Time
	sessionToken string
	random       *rand.Rand

	showings     []*showing
	messageIDs   []string
	auditEntries []string
	statistics   map[string]int
}

type showing struct {
	id      uuid.UUID
	listing listing
	start   time.Time
	status  store.ShowingStatus
}

func (s *showing) isActive() bool {
	return s.status == store.ShowingStatusRequested || s.status == store.ShowingStatusConfirmed
}

func (s *showing) buildPath(route string) string {
	return "/showings/" + s.id.String() + "/" + route
}

func (w *worker) sendRandomRequest(ctx context.Context) error {
	w.statistics["requests"]++
	target := w.selectActiveShowing()
	switch percentile := w.random.IntN(100); {
	case percentile < 10:
		return w.readPath(ctx, "/showings")
	case percentile < 20:
		return w.readPath(ctx, "/listings/"+w.selectListing().mlsNumber+"/slots?durationMin=30&date="+w.firstStart.Format(time.DateOnly))
	case percentile < 50 || target == nil:
		return w.requestShowing(ctx)
	case percentile < 65:
		return w.rescheduleShowing(ctx, target)
	case percentile < 78:
		return w.sendMessage(ctx, target)
	case percentile < 90 && target.status == store.ShowingStatusRequested:
		return w.decideShowing(ctx, target, "yes", store.ShowingStatusConfirmed, audit.ShowingApprove)
	case percentile < 95 && target.status == store.ShowingStatusRequested:
		return w.decideShowing(ctx, target, "no", store.ShowingStatusDeclined, audit.ShowingDecline)
	default:
		cancellation := request{w.sessionToken, http.MethodPost, target.buildPath("cancel"), testserver.JSON{}}
		return w.changeStatus(ctx, target, cancellation, store.ShowingStatusCancelled, audit.ShowingCancel)
	}
}

func (w *worker) selectActiveShowing() *showing {
	activeShowings := slices.DeleteFunc(slices.Clone(w.showings), func(candidate *showing) bool { return !candidate.isActive() })
	if len(activeShowings) == 0 {
		return nil
	}
	return activeShowings[w.random.IntN(len(activeShowings))]
}

func (w *worker) selectListing() listing {
	return w.listings[w.random.IntN(len(w.listings))]
}

func (w *worker) selectStart() time.Time {
	return w.firstStart.Add(time.Duration(w.random.IntN(startCount)) * 15 * time.Minute)
}

func (w *worker) readPath(ctx context.Context, path string) error {
	result, err := w.sendRequest(ctx, request{w.sessionToken, http.MethodGet, path, nil})
	if err == nil && result.Code != "" {
		return fmt.Errorf("GET %s returned %s", path, result.Code)
	}
	return err
}

func (w *worker) requestShowing(ctx context.Context) error {
	home, start := w.selectListing(), w.selectStart()
	body := testserver.JSON{"mlsNumber": home.mlsNumber, "start": start, "durationMin": 30}
	result, err := w.sendRequest(ctx, request{w.sessionToken, http.MethodPost, "/showings", body})
	if err != nil || result.Code == "slot_full" {
		return err
	}
	w.showings = append(w.showings, &showing{id: result.ID, listing: home, start: start, status: home.initialStatus})
	return w.recordWrite(result, audit.ShowingRequest)
}

func (w *worker) rescheduleShowing(ctx context.Context, target *showing) error {
	start := w.selectStart()
	body := testserver.JSON{"start": start, "durationMin": 30}
	result, err := w.sendRequest(ctx, request{w.sessionToken, http.MethodPost, target.buildPath("reschedule"), body})
	if err != nil || result.Code == "slot_full" || start.Equal(target.start) {
		return err
	}
	target.start, target.status = start, target.listing.initialStatus
	return w.recordWrite(result, audit.ShowingReschedule)
}

func (w *worker) sendMessage(ctx context.Context, target *showing) error {
	result, err := w.sendRequest(ctx, request{w.sessionToken, http.MethodPost, target.buildPath("messages"), testserver.JSON{"text": "Where can we park?"}})
	if err != nil {
		return err
	}
	w.messageIDs = append(w.messageIDs, result.ID.String())
	return w.recordWrite(result, audit.MessageSend)
}

func (w *worker) decideShowing(ctx context.Context, target *showing, decision string, status store.ShowingStatus, action audit.Action) error {
	body := testserver.JSON{"decision": decision, "expectedStart": target.start}
	return w.changeStatus(ctx, target, request{target.listing.agentToken, http.MethodPost, target.buildPath("decision"), body}, status, action)
}

func (w *worker) changeStatus(ctx context.Context, target *showing, change request, status store.ShowingStatus, action audit.Action) error {
	result, err := w.sendRequest(ctx, change)
	if err != nil {
		return err
	}
	if isAppliedByEarlierAttempt := result.isRetry && result.Code == "invalid_status"; isAppliedByEarlierAttempt {
		result = response{ID: target.id}
	}
	target.status = status
	return w.recordWrite(result, action)
}

func (w *worker) recordWrite(result response, action audit.Action) error {
	if result.Code != "" {
		return fmt.Errorf("%s returned %s", action, result.Code)
	}
	w.statistics[string(action)]++
	w.auditEntries = append(w.auditEntries, fmt.Sprintf("%s %s", action, result.ID))
	return nil
}
