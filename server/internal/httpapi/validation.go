package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

const invalidValueMessage = "This value isn't valid."

var errBodyTooLarge = apperror.New(apperror.BodyTooLarge, "The request is larger than 1 MB.")

// parameterNamePattern matches the errors of the generated code, which has no typed parameter error.
var parameterNamePattern = regexp.MustCompile(`(?:for parameter|argument|one value for) ([\w-]+)`)

// configureValidator makes validation errors use the API's field names.
func configureValidator() {
	validate := binding.Validator.Engine().(*validator.Validate)
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	if err := validate.RegisterValidation("notblank", validators.NotBlank); err != nil {
		panic(err)
	}
}

// validateParameters applies the binding tags of query and header parameters; Gin checks only bodies.
func validateParameters(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		if err := binding.Validator.ValidateStruct(request); err != nil {
			return nil, describeInputError(err)
		}
		return next(c, request)
	}
}

func writeBodyError(c *gin.Context, err error) {
	writeError(c, describeInputError(err))
}

func writeParameterError(c *gin.Context, err error, _ int) {
	match := parameterNamePattern.FindStringSubmatch(err.Error())
	switch {
	case match == nil:
		writeError(c, err)
	case match[1] == "id":
		writeError(c, apperror.NewNotFound("item"))
	default:
		writeError(c, apperror.NewInvalidField(match[1], invalidValueMessage))
	}
}

// describeInputError converts an error from decoding or validating a request.
func describeInputError(err error) error {
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		fields := make(map[string]string, len(fieldErrors))
		for _, fieldError := range fieldErrors {
			fields[fieldError.Field()] = describeFieldError(fieldError)
		}
		return &apperror.Error{Code: apperror.InvalidInput, Message: describeFieldError(fieldErrors[0]), Fields: fields}
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apperror.NewInvalidField(typeError.Field, invalidValueMessage)
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	return apperror.New(apperror.InvalidInput, "The request body must be a JSON object.")
}

func describeFieldError(fieldError validator.FieldError) string {
	switch fieldError.Tag() {
	case "required", "notblank":
		return "This is required."
	case "oneof":
		return fmt.Sprintf("Choose one of %s.", strings.ReplaceAll(fieldError.Param(), " ", ", "))
	case "min":
		return describeLimit(fieldError, "at least")
	case "max":
		return describeLimit(fieldError, "at most")
	default:
		return invalidValueMessage
	}
}

func describeLimit(fieldError validator.FieldError, comparison string) string {
	switch fieldError.Kind() {
	case reflect.String:
		return fmt.Sprintf("Use %s %s characters.", comparison, fieldError.Param())
	case reflect.Slice:
		return fmt.Sprintf("Choose %s %s %s.", comparison, fieldError.Param(), fieldError.Field())
	default:
		return fmt.Sprintf("Enter %s %s.", comparison, fieldError.Param())
	}
}
