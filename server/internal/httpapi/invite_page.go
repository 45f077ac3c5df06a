package httpapi

import "github.com/gin-gonic/gin"

func (h *Handlers) registerInviteRoutes(router gin.IRoutes) {
}
