package command_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestExportAuditLogCoversWholeDaysInTimeZone(t *testing.T) {
	databaseURL := createAlteredDatabase(t, `
		INSERT INTO audit_log (id, action, entity_id, at)
		SELECT gen_random_uuid(), 'mls.sync', '', unnest(ARRAY[
			'2027-06-16 00:00-05', '2027-06-15 23:59:59-05', '2027-06-14 00:00-05', '2027-06-13 23:59:59-05'
		]::timestamptz[])`)

	stdout := requireSuccess(t, newCommand(t, databaseURL,
		"export-audit-log", "--from", "2027-06-14", "--to", "June 15, 2027", "--time-zone", "America/Chicago"))

	records, err := csv.NewReader(strings.NewReader(stdout)).ReadAll()
	require.NoError(t, err)
	var firstColumn []string
	for _, record := range records {
		firstColumn = append(firstColumn, record[0])
	}
	assert.Equal(t, []string{"at", "2027-06-14T00:00:00-05:00", "2027-06-15T23:59:59-05:00"}, firstColumn)
}

func TestExportAuditLogRefusesReversedRange(t *testing.T) {
	stderr := requireFailure(t, newCommand(t, "", "export-audit-log", "--from", "2027-06-15", "--to", "2027-06-14"))

	assert.Contains(t, stderr, "--to 2027-06-14 is before --from 2027-06-15")
}
