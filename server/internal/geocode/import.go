package geocode

import (
	"context"
	"fmt"
	"io"
	"slices"
)

const importBatchSize = 5000

// ImportReport counts the rows of an import.
type ImportReport struct {
	ImportedRowCount int
	// AddedAddressCount counts the addresses that were not in the index before.
	AddedAddressCount int
	// Skipped has one entry per reason, in order of first occurrence.
	Skipped []SkippedRows
}

// SkippedRows are the rows that were skipped for one reason.
type SkippedRows struct {
	Reason          SkipReason
	RowCount        int
	FirstLineNumber int
}

// ImportAddresses streams an OpenAddresses CSV file into the index, and calls reportProgress after
// each batch. Batches commit separately, so an import never blocks the MLS sync for long, and an
// interrupted one can be repeated. The report is valid also with an error.
func (s *Service) ImportAddresses(ctx context.Context, source io.Reader, reportProgress func(importedRowCount int)) (ImportReport, error) {
	var report ImportReport
	file, err := openAddressFile(source)
	if err != nil {
		return report, err
	}
	for {
		batch := readBatch(file, &report)
		if len(batch) == 0 {
			return report, file.getReadError()
		}
		addedCount, err := IndexAddresses(ctx, s.Database.Pool, batch)
		if err != nil {
			return report, fmt.Errorf("import rows up to line %d: %w", file.lineNumber, err)
		}
		report.ImportedRowCount += len(batch)
		report.AddedAddressCount += addedCount
		reportProgress(report.ImportedRowCount)
	}
}

func readBatch(file *addressFile, report *ImportReport) []AddressPoint {
	batch := make([]AddressPoint, 0, importBatchSize)
	for len(batch) < importBatchSize && file.scanLine() {
		point, skipReason := file.parseRow()
		if skipReason != "" {
			report.countSkippedRow(skipReason, file.lineNumber)
			continue
		}
		batch = append(batch, point)
	}
	return batch
}

func (r *ImportReport) countSkippedRow(reason SkipReason, lineNumber int) {
	index := slices.IndexFunc(r.Skipped, func(rows SkippedRows) bool { return rows.Reason == reason })
	if index < 0 {
		r.Skipped = append(r.Skipped, SkippedRows{Reason: reason, RowCount: 1, FirstLineNumber: lineNumber})
		return
	}
	r.Skipped[index].RowCount++
}
