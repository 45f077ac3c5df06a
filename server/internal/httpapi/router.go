// Package httpapi translates between HTTP and the services. It holds no business rule.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/realtime"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Handlers implements the operations of the OpenAPI file.
type Handlers struct {
	Services
	Config   config.Config
	Database *store.Database
	Hub      *realtime.Hub
	Logger   *slog.Logger
}

// Gin keeps its mode and its validator in package variables.
func init() {
	gin.SetMode(gin.ReleaseMode)
	configureValidator()
}

// NewRouter returns the handler of every route, and registers the latency metric with metrics.
func NewRouter(handlers *Handlers, metrics prometheus.Registerer) (http.Handler, error) {
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(handlers.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES is invalid: %w", err)
	}
	router.Use(
		handlers.logRequest,
		newLatencyMiddleware(metrics),
		gin.CustomRecoveryWithWriter(nil, writePanicError),
		setSecurityHeaders,
		limitBodySize,
		handlers.authenticateRequest,
	)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.NewNotFound("page")) })

	operations := openapi.NewStrictHandlerWithOptions(
		handlers,
		[]openapi.StrictMiddlewareFunc{copyContext, validateParameters},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeBodyError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		},
	)
	openapi.RegisterHandlersWithOptions(router, operations, openapi.GinServerOptions{ErrorHandler: writeParameterError})
	handlers.registerConfirmationRoutes(router)
	handlers.registerInviteRoutes(router)
	handlers.registerAppLinkRoutes(router)
	handlers.registerEventRoutes(router)
	return router, nil
}
