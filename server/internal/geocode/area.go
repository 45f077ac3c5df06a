package geocode

import (
	"cmp"
	"slices"
	"strings"
	"sync"

	"github.com/keyhour/keyhour/server/internal/address"
)

// area is one name of a ZIP code or city.
type area struct {
	// name is normalized: "02139", "cambridge" or "cambridge ma".
	name string
	// postalCodeCount approximates the population, which the ZIP table lacks.
	postalCodeCount int
	center          *Suggestion
}

// loadAreas returns every area, sorted by name.
var loadAreas = sync.OnceValue(func() []area {
	var areas []area
	centroidsByCity := map[Address][]Coordinates{}
	for _, postalCode := range loadPostalCodes() {
		city := Address{City: postalCode.City, State: postalCode.State}
		centroidsByCity[city] = append(centroidsByCity[city], postalCode.Coordinates)
		areas = append(areas, area{name: postalCode.Code, postalCodeCount: 1, center: &Suggestion{
			Label: city.formatLocality() + " " + postalCode.Code, Coordinates: postalCode.Coordinates, Precision: PrecisionPostalCode,
		}})
	}
	for city, centroids := range centroidsByCity {
		center := &Suggestion{Label: city.formatLocality(), Coordinates: calculateMedian(centroids), Precision: PrecisionCity}
		for _, name := range []string{city.City, center.Label} {
			areas = append(areas, area{name: address.NormalizeText(name), postalCodeCount: len(centroids), center: center})
		}
	}
	slices.SortFunc(areas, func(first, second area) int { return strings.Compare(first.name, second.name) })
	return areas
})

// calculateMedian is not moved by a ZIP code far from its city, as a mean would be.
func calculateMedian(positions []Coordinates) Coordinates {
	var lats, lngs []float64
	for _, position := range positions {
		lats, lngs = append(lats, position.Lat), append(lngs, position.Lng)
	}
	slices.Sort(lats)
	slices.Sort(lngs)
	return Coordinates{Lat: lats[len(lats)/2], Lng: lngs[len(lngs)/2]}
}

func findAreasByPrefix(prefix string) []area {
	areas := loadAreas()
	startIndex, _ := slices.BinarySearchFunc(areas, prefix, func(area area, name string) int { return strings.Compare(area.name, name) })
	endIndex := startIndex
	for endIndex < len(areas) && strings.HasPrefix(areas[endIndex].name, prefix) {
		endIndex++
	}
	return slices.Clone(areas[startIndex:endIndex])
}

func findAreasByName(name string) []area {
	return slices.DeleteFunc(findAreasByPrefix(name), func(area area) bool { return area.name != name })
}

// listAreaCenters returns the centers of areas, largest area first.
func listAreaCenters(areas []area) []Suggestion {
	slices.SortFunc(areas, func(first, second area) int {
		return cmp.Or(second.postalCodeCount-first.postalCodeCount, strings.Compare(first.center.Label, second.center.Label))
	})
	centers := make([]Suggestion, len(areas))
	for index, area := range areas {
		centers[index] = *area.center
	}
	return centers
}
