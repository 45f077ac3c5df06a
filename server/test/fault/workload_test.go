package fault_test

import (
	"math/rand/v2"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testserver"
	"github.com/keyhour/keyhour/server/test/testsmtp"
)

const (
	workerCount      = 8
	requestsPerFault = 50
)

var listingSettings = []struct {
	approvalMode  store.ApprovalMode
	initialStatus store.ShowingStatus
	maxConcurrent int
	occupantEmail string
}{
	{store.ApprovalModeAuto, store.ShowingStatusConfirmed, 1, "occupant0@example.com"},
	{store.ApprovalModeAuto, store.ShowingStatusConfirmed, 2, "occupant1@example.com"},
	{store.ApprovalModeAgent, store.ShowingStatusRequested, 1, "occupant2@example.com"},
	{store.ApprovalModeAgent, store.ShowingStatusRequested, 2, testsmtp.UnknownAddress},
}

type listing struct {
	mlsNumber     string
	agentToken    string
	initialStatus store.ShowingStatus
}

func (c *cluster) signInMember(index int) testserver.User {
	client := testserver.NewRemoteClient(c.t, c.getInstanceURL(index))
	return client.SignInOverSMTP(c.smtpServer, fakemls.BuildMember(index, time.Time{})["MemberEmail"].(string))
}

func (c *cluster) configureListings() []listing {
	listings := make([]listing, len(listingSettings))
	for index, settings := range listingSettings {
		agent, mlsNumber := c.signInMember(index), fakemls.FormatMLSNumber(index)
		rules := testserver.JSON{"approvalMode": settings.approvalMode, "maxConcurrent": settings.maxConcurrent}
		agent.Patch("/listings/"+mlsNumber+"/settings", rules).RequireSuccess()
		occupant := testserver.JSON{"kind": "occupant", "name": "Olivia Grant", "phone": "312-555-0142", "email": settings.occupantEmail, "notifySms": true}
		agent.Post("/listings/"+mlsNumber+"/contacts", occupant).RequireSuccess()
		listings[index] = listing{mlsNumber: mlsNumber, agentToken: agent.Token, initialStatus: settings.initialStatus}
	}
	return listings
}

func (c *cluster) createWorkers(seed uint64) []*worker {
	location, err := timezone.LoadLocation(testserver.TimeZone)
	require.NoError(c.t, err)
	year, month, day := time.Now().Date()
	listings := c.configureListings()

	workers := make([]*worker, workerCount)
	for index := range workers {
		workers[index] = &worker{
			cluster:      c,
			listings:     listings,
			firstStart:   time.Date(year, month, day+3, 9, 0, 0, 0, location),
			sessionToken: c.signInMember(len(listings) + index).Token,
			random:       rand.New(rand.NewPCG(seed, uint64(index))),
			statistics:   map[string]int{},
		}
	}
	return workers
}

// runWorkload injects a fault after every requestsPerFault requests. A worker takes its next request
// only when it is idle, so each fault happens while requests are in progress.
func (c *cluster) runWorkload(workers []*worker, requestCount int, checkAfterFault func()) {
	group, ctx := errgroup.WithContext(c.t.Context())
	idleWorkers := make(chan *worker, len(workers))
	for _, idleWorker := range workers {
		idleWorkers <- idleWorker
	}
	faults := []func(){c.killInstance, c.terminateConnections, c.restartInstance, c.terminateConnections}

	for index := 0; index < requestCount && ctx.Err() == nil; index++ {
		idleWorker := <-idleWorkers
		group.Go(func() error {
			defer func() { idleWorkers <- idleWorker }()
			return idleWorker.sendRandomRequest(ctx)
		})
		if (index+1)%requestsPerFault == 0 {
			faults[index/requestsPerFault%len(faults)]()
			checkAfterFault()
		}
	}
	require.NoError(c.t, group.Wait())
}
