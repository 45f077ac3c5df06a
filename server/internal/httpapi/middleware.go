package httpapi

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

const maxBodyBytes = 1 << 20

// logRequest logs the route pattern instead of the URL, because URLs can contain tokens.
func (h *Handlers) logRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)

	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_us", time.Since(startedAt).Microseconds()),
	}
	if lastError := c.Errors.Last(); lastError != nil {
		attributes = append(attributes, slog.String("error", lastError.Error()))
		if isClientConnected := c.Request.Context().Err() == nil; isClientConnected {
			level = slog.LevelError
		}
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func newLatencyMiddleware(metrics prometheus.Registerer) gin.HandlerFunc {
	latency := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "keyhour_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 14),
	}, []string{"method", "route", "status"})
	metrics.MustRegister(latency)

	return func(c *gin.Context) {
		// Unknown routes can have any method, and a WebSocket's duration is not a latency.
		if c.FullPath() == "" || c.IsWebsocket() {
			return
		}
		startedAt := time.Now()
		c.Next()
		status := strconv.Itoa(c.Writer.Status())
		latency.WithLabelValues(c.Request.Method, c.FullPath(), status).Observe(time.Since(startedAt).Seconds())
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitBodySize(c *gin.Context) {
	if c.Request.ContentLength > maxBodyBytes {
		writeError(c, errBodyTooLarge)
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
}

// copyContext gives services a context that stays valid after Gin reuses the original.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
