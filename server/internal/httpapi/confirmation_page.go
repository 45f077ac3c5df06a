package httpapi

import "github.com/gin-gonic/gin"

func (h *Handlers) registerConfirmationRoutes(router gin.IRoutes) {
}
