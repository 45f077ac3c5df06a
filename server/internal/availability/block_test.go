package availability

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestWeeklyBlockOccurrences(t *testing.T) {
	testCases := map[string]struct {
		block, window [2]string
		expected      [][2]string
	}{
		"keep their local time after daylight saving starts": {
			block:    [2]string{"2027-03-09T12:00-06:00", "2027-03-09T14:00-06:00"},
			window:   [2]string{"2027-03-16T00:00-05:00", "2027-03-17T00:00-05:00"},
			expected: [][2]string{{"2027-03-16T12:00-05:00", "2027-03-16T14:00-05:00"}},
		},
		"include the last hour after daylight saving ends": {
			block:    [2]string{"2027-06-15T12:00-05:00", "2027-06-15T14:00-05:00"},
			window:   [2]string{"2027-11-09T13:45-06:00", "2027-11-09T14:15-06:00"},
			expected: [][2]string{{"2027-11-09T12:00-06:00", "2027-11-09T14:00-06:00"}},
		},
		"keep both local ends when they span the change": {
			block:    [2]string{"2027-03-05T17:00-06:00", "2027-03-08T10:00-06:00"},
			window:   [2]string{"2027-03-15T09:00-05:00", "2027-03-15T18:00-05:00"},
			expected: [][2]string{{"2027-03-12T17:00-06:00", "2027-03-15T10:00-05:00"}},
		},
		"start at the change when their local start is skipped": {
			block:    [2]string{"2027-03-07T02:30-06:00", "2027-03-07T05:00-06:00"},
			window:   [2]string{"2027-03-14T00:00-06:00", "2027-03-15T00:00-05:00"},
			expected: [][2]string{{"2027-03-14T03:00-05:00", "2027-03-14T05:00-05:00"}},
		},
		"do not precede the first one": {
			block:  [2]string{"2027-06-22T12:00-05:00", "2027-06-22T14:00-05:00"},
			window: [2]string{"2027-06-15T09:00-05:00", "2027-06-15T18:00-05:00"},
		},
		"leave the other weekdays open": {
			block:  [2]string{"2027-06-15T12:00-05:00", "2027-06-15T14:00-05:00"},
			window: [2]string{"2027-06-22T14:00-05:00", "2027-06-29T12:00-05:00"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			block := Block{Interval: parseInterval(t, testCase.block), RepeatsWeekly: true}
			var expected []Interval
			for _, bounds := range testCase.expected {
				expected = append(expected, parseInterval(t, bounds))
			}

			assert.Equal(t, expected, block.listOccurrences(parseInterval(t, testCase.window), loadLocation(t, "America/Chicago")))
		})
	}
}

func TestOneTimeBlockDoesNotRepeat(t *testing.T) {
	nextWeek := NewInterval(buildTime(12, 0).AddDate(0, 0, 7), halfHour)

	assert.False(t, buildBlock(12, 14).OverlapsInterval(nextWeek, loadLocation(t, "America/Chicago")))
}

func parseInterval(t *testing.T, bounds [2]string) Interval {
	return Interval{Start: parseTime(t, bounds[0]), End: parseTime(t, bounds[1])}
}
