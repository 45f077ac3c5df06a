package mls

import "slices"

const maxExampleKeyCount = 3

// Report describes one run. After a failure it covers the pages that were stored.
type Report struct {
	Members  Counts `json:"members"`
	Listings Counts `json:"listings"`
	// SharedEmails belong to members that were read and to another account, so they sign no agent in.
	SharedEmails []string `json:"sharedEmails,omitempty"`
	Warnings     []string `json:"warnings,omitempty"`
}

// Counts are the totals of one resource.
type Counts struct {
	Read int `json:"read"`
	// Changed counts the records that were added, updated or removed.
	Changed int              `json:"changed"`
	Skipped []SkippedRecords `json:"skipped,omitempty"`
}

// SkippedRecords are the records that were not stored for one reason.
type SkippedRecords struct {
	Reason      string   `json:"reason"`
	Count       int      `json:"count"`
	ExampleKeys []string `json:"exampleKeys,omitempty"`
}

func (c *Counts) addSkippedRecord(key, reason string) {
	index := slices.IndexFunc(c.Skipped, func(skipped SkippedRecords) bool { return skipped.Reason == reason })
	if index < 0 {
		index = len(c.Skipped)
		c.Skipped = append(c.Skipped, SkippedRecords{Reason: reason})
	}
	skipped := &c.Skipped[index]
	skipped.Count++
	if key != "" && len(skipped.ExampleKeys) < maxExampleKeyCount {
		skipped.ExampleKeys = append(skipped.ExampleKeys, key)
	}
}
