// Package photos serves the photos of the dev listings: SVG illustrations rendered from the
// embedded templates, or the image files of a directory.
package photos

import "net/http"

// Style is the architecture that a listing's cover shows.
type Style string

// Each style is the name of a template in templates/covers.
const (
	Colonial     Style = "colonial"
	Cape         Style = "cape"
	Victorian    Style = "victorian"
	TripleDecker Style = "triple-decker"
	Brownstone   Style = "brownstone"
	Craftsman    Style = "craftsman"
	Modern       Style = "modern"
	Tudor        Style = "tudor"
	Farmhouse    Style = "farmhouse"
	Condo        Style = "condo"
)

// Library serves listing photos. Mount it with http.StripPrefix.
type Library interface {
	http.Handler

	// ListPaths returns URL paths relative to the mount point, without a leading slash: the cover,
	// then the rooms. Equal arguments give equal paths. listingIndex must not be negative.
	ListPaths(listingIndex int, style Style) []string
}

const cacheControl = "public, max-age=3600"
