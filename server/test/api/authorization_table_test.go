package api_test

import (
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/testserver"
)

const (
	authorizationTablePath = "testdata/authorization.txt"
	outcomeOK              = "ok"
)

// previewOperationIDs use POST for its body and store nothing.
var previewOperationIDs = []string{"previewBlock", "optimizeTour", "previewTourDelay"}

type contractOperation struct {
	*openapi3.Operation
	method string
	path   string
}

type authorizationRow struct {
	contractOperation
	name             string
	outcomesByCaller map[string]string
}

func (r authorizationRow) isWrite() bool {
	return r.method != http.MethodGet && r.method != http.MethodHead && !slices.Contains(previewOperationIDs, r.OperationID)
}

func (r authorizationRow) isPublic() bool {
	return r.outcomesByCaller["anonymous"] == outcomeOK
}

func (r authorizationRow) allowsCaller(caller authorizationCaller) bool {
	return r.outcomesByCaller[caller.name] == outcomeOK
}

func loadContractOperations(t *testing.T) map[string]contractOperation {
	t.Helper()
	contract, err := testserver.LoadContract()
	require.NoError(t, err)
	operationsByID := map[string]contractOperation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operationsByID[operation.OperationID] = contractOperation{Operation: operation, method: method, path: path}
		}
	}
	return operationsByID
}

func loadAuthorizationTable(t *testing.T) []authorizationRow {
	t.Helper()
	content, err := os.ReadFile(authorizationTablePath)
	require.NoError(t, err)
	operationsByID := loadContractOperations(t)

	var callerNames []string
	var rows []authorizationRow
	for line := range strings.Lines(string(content)) {
		cells := strings.Fields(line)
		if len(cells) == 0 || cells[0] == "#" {
			continue
		}
		name, outcomes := cells[0], cells[1:]
		if name == "operation" {
			callerNames = cells[1:]
			continue
		}
		operationID, _, _ := strings.Cut(name, "/")
		require.NotNil(t, operationsByID[operationID].Operation, "row %s is not an operation of the OpenAPI file", name)
		require.Len(t, outcomes, len(callerNames), "row %s", name)
		row := authorizationRow{contractOperation: operationsByID[operationID], name: name, outcomesByCaller: map[string]string{}}
		for index, callerName := range callerNames {
			row.outcomesByCaller[callerName] = outcomes[index]
		}
		rows = append(rows, row)
	}
	return rows
}
