package httpapi

import "github.com/gin-gonic/gin"

func (h *Handlers) registerEventRoutes(router gin.IRoutes) {
}
