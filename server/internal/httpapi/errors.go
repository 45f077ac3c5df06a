package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

var statusByCode = map[apperror.Code]int{
	apperror.InvalidInput:        http.StatusBadRequest,
	apperror.InvalidCredentials:  http.StatusUnauthorized,
	apperror.InvalidCode:         http.StatusUnauthorized,
	apperror.Unauthenticated:     http.StatusUnauthorized,
	apperror.Forbidden:           http.StatusForbidden,
	apperror.NotFound:            http.StatusNotFound,
	apperror.ListingNotBookable:  http.StatusConflict,
	apperror.MinimumNotice:       http.StatusConflict,
	apperror.OutsideHours:        http.StatusConflict,
	apperror.SlotBlocked:         http.StatusConflict,
	apperror.SlotFull:            http.StatusConflict,
	apperror.InvalidStatus:       http.StatusConflict,
	apperror.IdempotencyConflict: http.StatusConflict,
	apperror.TokenUsed:           http.StatusGone,
	apperror.TokenVoided:         http.StatusGone,
	apperror.TokenExpired:        http.StatusGone,
	apperror.BodyTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:         http.StatusTooManyRequests,
	apperror.Unavailable:         http.StatusServiceUnavailable,
	apperror.Internal:            http.StatusInternalServerError,
}

func writeError(c *gin.Context, err error) {
	appError := classifyError(c, err)
	c.AbortWithStatusJSON(statusByCode[appError.Code], convertError(appError))
}

// classifyError returns what the caller may see of err. An unexpected error goes to the request log.
func classifyError(c *gin.Context, err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	// PostgreSQL text cannot hold NUL or invalid UTF-8, whichever parameter carries it.
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.CharacterNotInRepertoire {
		return &apperror.Error{Code: apperror.InvalidInput, Message: "The text has a character that can't be saved."}
	}
	_ = c.Error(err)
	return &apperror.Error{Code: apperror.Internal, Message: "Something went wrong. Please try again."}
}

func writePanicError(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func convertError(appError *apperror.Error) openapi.Error {
	return openapi.Error{Code: openapi.ErrorCode(appError.Code), Message: appError.Message, Fields: appError.Fields}
}
