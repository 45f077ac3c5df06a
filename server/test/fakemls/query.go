package fakemls

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"
)

type query struct {
	since          time.Time
	isViewableOnly bool
	orderField     string
	skipCount      int
	pageSize       int
	// maxRowCount caps the rows of all pages together. 0 means no cap.
	maxRowCount    int
	selectedFields []string
	includesMedia  bool
}

func (s *Server) parseQuery(request *http.Request, endpoint endpointRules, keyField string) (query, error) {
	var result query
	switch {
	case strings.Contains(request.URL.RawQuery, "+"):
		return result, errors.New(`spaces must be encoded as %20, not as "+"`)
	case s.rules.requiresGzip && !strings.Contains(request.Header.Get("Accept-Encoding"), "gzip"):
		return result, errors.New("the Accept-Encoding header must contain gzip")
	}
	parameters := request.URL.Query()
	err := errors.Join(
		result.parseFilter(parameters.Get("$filter"), s.rules),
		result.parseOrder(parameters.Get("$orderby"), endpoint, keyField, s.rules.cursorField),
		result.parseFields(parameters.Get("$select"), parameters.Get("$expand"), s.rules),
		result.parsePaging(request, endpoint),
	)
	if s.pageSizeLimit > 0 {
		result.pageSize = min(result.pageSize, s.pageSizeLimit)
	}
	return result, err
}

func (q *query) parseFilter(filter string, rules vendorRules) (err error) {
	systemCondition := "OriginatingSystemName eq '" + originatingSystem + "'"
	conditions := strings.Split(filter, " and ")
	if rules.requiresOriginatingSystem && !slices.Contains(conditions, systemCondition) {
		return fmt.Errorf("$filter must contain %s", systemCondition)
	}
	for _, condition := range conditions {
		since, isCursorCondition := strings.CutPrefix(condition, rules.cursorField+" ge ")
		switch {
		case isCursorCondition:
			q.since, err = time.Parse(time.RFC3339, since)
		case condition == "MlgCanView eq true":
			q.isViewableOnly = true
		case condition != "" && condition != systemCondition:
			return fmt.Errorf("$filter condition %q is not supported", condition)
		}
	}
	return err
}

func (q *query) parseOrder(orderBy string, endpoint endpointRules, keyField, cursorField string) error {
	if orderBy != "" && (endpoint.refusesOrderBy || (orderBy != keyField && orderBy != cursorField)) {
		return fmt.Errorf("$orderby=%s is not supported", orderBy)
	}
	q.orderField = cmp.Or(orderBy, keyField)
	if endpoint.isSortedByTime {
		q.orderField = cursorField
	}
	return nil
}

func (q *query) parseFields(selection, expansion string, rules vendorRules) error {
	if expansion != "" && (rules.hasInlineMedia || expansion != "Media") {
		return fmt.Errorf("$expand=%s is not supported", expansion)
	}
	q.includesMedia = rules.hasInlineMedia || expansion == "Media"
	if selection != "" {
		q.selectedFields = strings.Split(selection, ",")
	}
	return nil
}

func (q *query) parsePaging(request *http.Request, endpoint endpointRules) error {
	// An absent value reads as 0.
	top, _ := strconv.Atoi(request.URL.Query().Get("$top"))
	preferredSize, _ := strconv.Atoi(strings.TrimPrefix(request.Header.Get("Prefer"), "odata.maxpagesize="))
	q.skipCount, _ = strconv.Atoi(request.URL.Query().Get("$skiptoken"))

	if !endpoint.isTopPageSize {
		q.pageSize, q.maxRowCount = min(cmp.Or(preferredSize, endpoint.defaultPageSize), endpoint.maxPageSize), top
		return nil
	}
	if top > endpoint.maxPageSize {
		return fmt.Errorf("$top=%d exceeds the maximum of %d", top, endpoint.maxPageSize)
	}
	q.pageSize, q.maxRowCount = cmp.Or(top, endpoint.defaultPageSize), endpoint.maxRowCount
	return nil
}

func (q *query) selectFields(record Record) Record {
	maps.DeleteFunc(record, func(field string, _ any) bool {
		return (field == "Media" && !q.includesMedia) || (q.selectedFields != nil && !slices.Contains(q.selectedFields, field))
	})
	return record
}
