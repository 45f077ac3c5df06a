package main

import (
	"errors"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/test/fakemls"
)

const syncRetryInterval = 50 * time.Millisecond

// newRouter adds the /dev routes to apiHandler, and CORS for the browser preview.
func (s *devServer) newRouter(apiHandler http.Handler) http.Handler {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization", "*")
	corsConfig.AddExposeHeaders("*")

	router := gin.New()
	router.Use(cors.New(corsConfig))
	router.NoRoute(func(c *gin.Context) {
		// Gin presets 404 here, and adds a body of its own unless the header has been written.
		c.Status(http.StatusOK)
		apiHandler.ServeHTTP(c.Writer, c.Request)
		c.Writer.WriteHeaderNow()
	})
	router.GET("/", func(c *gin.Context) { c.Redirect(http.StatusFound, "/dev/outbox") })
	router.GET("/dev/outbox", s.outbox.ServePage)
	router.GET("/dev/outbox.json", s.waitForJobs, s.outbox.ServeJSON)
	router.GET(photoPath+"*path", gin.WrapH(http.StripPrefix(photoPath, s.source.Photos)))
	router.PUT("/dev/feed/members/:key", s.putMember)
	router.PUT("/dev/feed/properties/:key", s.putProperty)
	router.PUT("/dev/feed/failure", func(*gin.Context) { s.source.Feed.SetFailure(fakemls.Outage) })
	router.DELETE("/dev/feed/failure", func(*gin.Context) { s.source.Feed.ClearFailure() })
	router.POST("/dev/sync", s.syncFeed)
	router.POST("/dev/operators", s.createOperator)
	router.GET("/dev/clock", s.getClock)
	router.PUT("/dev/clock", s.advanceClock, s.waitForJobs, s.getClock)
	return router
}

func abortWithError(c *gin.Context, status int, err error) {
	c.AbortWithStatusJSON(status, gin.H{"message": err.Error()})
}

func (s *devServer) waitForJobs(c *gin.Context) {
	if err := s.runDueJobs(c.Request.Context()); err != nil {
		abortWithError(c, http.StatusInternalServerError, err)
	}
}

// syncFeed waits for a running sync, which may have read the feed before the caller changed it.
func (s *devServer) syncFeed(c *gin.Context) {
	for {
		report, err := s.instance.MLS.SyncFeed(c.Request.Context(), mls.SyncOptions{})
		switch {
		case errors.Is(err, mls.ErrSyncRunning):
			time.Sleep(syncRetryInterval)
		case err != nil:
			abortWithError(c, http.StatusBadGateway, err)
			return
		default:
			c.JSON(http.StatusOK, report)
			return
		}
	}
}

// createOperator is the create-operator command.
func (s *devServer) createOperator(c *gin.Context) {
	var body struct{ Name, Email string }
	if err := c.ShouldBindJSON(&body); err != nil {
		abortWithError(c, http.StatusBadRequest, err)
		return
	}
	if err := s.instance.Accounts.CreateOperator(c.Request.Context(), body.Name, body.Email); err != nil {
		abortWithError(c, http.StatusBadRequest, err)
	}
}

type clockBody struct {
	Now time.Time `json:"now"`
}

func (s *devServer) getClock(c *gin.Context) {
	c.JSON(http.StatusOK, clockBody{Now: s.clock.Now()})
}

func (s *devServer) advanceClock(c *gin.Context) {
	var body clockBody
	if err := c.ShouldBindJSON(&body); err != nil || body.Now.Before(s.clock.Now()) {
		abortWithError(c, http.StatusBadRequest, errors.New("now must be an RFC 3339 instant after "+s.clock.Now().Format(time.RFC3339)))
		return
	}
	s.clock.advanceTo(body.Now)
}
