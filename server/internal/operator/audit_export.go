package operator

import (
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/store"
)

var csvHeader = []string{
	"at", "action", "actor_id", "actor_name", "on_behalf_of", "on_behalf_of_name", "entity_id", "mls_number", "address", "id",
}

// formulaPattern matches the start of a spreadsheet formula. Semicolons, tabs and line breaks count as
// the start of a cell, because spreadsheets in some locales split on them.
var formulaPattern = regexp.MustCompile(`(^|[;\t\r\n])([\p{Z}"]*[=+\-@＝＋－＠])`)

// ExportAuditLog writes the entries from start until end as CSV, with times in the zone of start. It
// reads in batches, so neither memory nor the statement timeout limits the range.
func (s *Service) ExportAuditLog(ctx context.Context, output io.Writer, start, end time.Time) error {
	writer := csv.NewWriter(output)
	records := [][]string{csvHeader}
	batch := store.ListAuditEntriesInRangeParams{CursorTime: start, EndAt: end}
	for {
		entries, err := s.Database.ListAuditEntriesInRange(ctx, batch)
		if err != nil {
			return fmt.Errorf("list audit entries from %s: %w", batch.CursorTime.Format(time.RFC3339), err)
		}
		for _, entry := range entries {
			records = append(records, formatRecord(entry, start.Location()))
			batch.CursorTime, batch.CursorID = entry.At, entry.ID
		}
		if err := writer.WriteAll(records); err != nil {
			return fmt.Errorf("write CSV: %w", err)
		}
		if len(entries) == 0 {
			return nil
		}
		records = nil
	}
}

func formatRecord(entry store.AuditEntry, location *time.Location) []string {
	return []string{
		entry.At.In(location).Format(time.RFC3339),
		entry.Action,
		formatOptionalID(entry.ActorID),
		escapeFormula(entry.ActorName),
		formatOptionalID(entry.OnBehalfOf),
		escapeFormula(entry.OnBehalfOfName),
		escapeFormula(entry.EntityID),
		escapeFormula(entry.MLSNumber),
		escapeFormula(entry.Address),
		entry.ID.String(),
	}
}

func formatOptionalID(id *uuid.UUID) string {
	if id == nil {
		return ""
	}
	return id.String()
}

// escapeFormula adds the apostrophe that makes a spreadsheet read a cell as text.
func escapeFormula(text string) string {
	return formulaPattern.ReplaceAllString(text, "$1'$2")
}
