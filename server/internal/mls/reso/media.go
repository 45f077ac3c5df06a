package reso

import (
	"cmp"
	"encoding/json"
	"math"
	"net/url"
	"path"
	"slices"
	"strings"
)

const (
	maxPhotoCount    = 100
	maxPhotoURLBytes = 2048
)

var (
	photoCategories    = []string{"photo", "photos", "image"}
	nonPhotoExtensions = []string{".pdf", ".doc", ".docx", ".htm", ".html", ".mp4", ".mov"}
)

type mediaRecord struct {
	MediaURL      text
	MediaCategory text
	Order         number
}

// mediaList is nil when the Media key is absent or unreadable, and empty when it is null.
type mediaList []mediaRecord

func (m *mediaList) UnmarshalJSON(data []byte) error {
	var records []mediaRecord
	// After an element of the wrong type, Unmarshal still decodes the others.
	if err := json.Unmarshal(data, &records); err == nil || records != nil {
		*m = append(mediaList{}, records...)
	}
	return nil
}

func (m mediaList) listPhotoURLs() []string {
	if m == nil {
		return nil
	}
	compareOrder := func(first, second mediaRecord) int { return cmp.Compare(first.getOrder(), second.getOrder()) }
	photoURLs := []string{}
	for _, record := range slices.SortedStableFunc(slices.Values(m), compareOrder) {
		photoURL := string(record.MediaURL)
		if len(photoURLs) < maxPhotoCount && record.isPhoto() && !slices.Contains(photoURLs, photoURL) {
			photoURLs = append(photoURLs, photoURL)
		}
	}
	return photoURLs
}

func (r mediaRecord) getOrder() float64 {
	if !r.Order.isKnown {
		return math.Inf(1)
	}
	return r.Order.value
}

func (r mediaRecord) isPhoto() bool {
	mediaURL, err := url.Parse(string(r.MediaURL))
	if err != nil || len(r.MediaURL) > maxPhotoURLBytes || mediaURL.Host == "" {
		return false
	}
	if mediaURL.Scheme != "https" && mediaURL.Scheme != "http" {
		return false
	}
	if category := r.MediaCategory.toLookup(); category != "" {
		return slices.Contains(photoCategories, category)
	}
	return !slices.Contains(nonPhotoExtensions, strings.ToLower(path.Ext(mediaURL.Path)))
}
