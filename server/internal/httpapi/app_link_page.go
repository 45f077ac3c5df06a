package httpapi

import "github.com/gin-gonic/gin"

func (h *Handlers) registerAppLinkRoutes(router gin.IRoutes) {
}
