package httpapi

import (
	"context"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"github.com/keyhour/keyhour/server/internal/identity"
)

const actorKey = "actor"

// publicRoutes need no session. Every other route does.
var publicRoutes = []string{
	"/healthz",
	"/readyz",
	"/auth/login",
	"/auth/code/request",
	"/auth/code/verify",
	"/auth/invite/accept",
	"/confirm/:token",
	"/invite/:token",
	"/calendar/:token",
	"/open/showing/:id",
	"/events",
}

func (h *Handlers) authenticateRequest(c *gin.Context) {
	route := c.FullPath()
	if route == "" || slices.Contains(publicRoutes, route) {
		return
	}
	_, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	actor, err := h.Accounts.AuthenticateToken(c.Request.Context(), token, c.GetHeader("X-On-Behalf-Of"))
	if err != nil {
		writeError(c, err)
		return
	}
	c.Set(actorKey, actor)
}

// getActor returns the caller of a route that is not in publicRoutes.
func getActor(ctx context.Context) identity.Actor {
	return ctx.Value(actorKey).(identity.Actor)
}

func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
