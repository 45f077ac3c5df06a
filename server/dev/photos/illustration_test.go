package photos_test

import (
	"encoding/xml"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/keyhour/keyhour/server/dev/photos"
)

var styles = []photos.Style{
	photos.Colonial, photos.Cape, photos.Victorian, photos.TripleDecker, photos.Brownstone,
	photos.Craftsman, photos.Modern, photos.Tudor, photos.Farmhouse, photos.Condo,
}

func TestEveryIllustrationIsWellFormedAndUsesOnlyPortableElements(t *testing.T) {
	portableElements := strings.Fields("svg defs linearGradient radialGradient stop g path rect circle ellipse")
	library := photos.NewIllustrationLibrary()

	for listingIndex := range 60 {
		for _, path := range library.ListPaths(listingIndex, styles[listingIndex%len(styles)]) {
			for _, name := range listElementNames(t, library, path) {
				if !slices.Contains(portableElements, name) {
					t.Fatalf("%s: expected only %v, actual <%s>", path, portableElements, name)
				}
			}
		}
	}
}

func TestSixtyCoversOfOneStyleHaveDistinctColors(t *testing.T) {
	colorPattern := regexp.MustCompile(`#[0-9a-f]{6}`)
	library := photos.NewIllustrationLibrary()

	colorSets := map[string]bool{}
	for listingIndex := range 60 {
		cover := getPhoto(t, library, library.ListPaths(listingIndex, photos.Colonial)[0])
		colors := colorPattern.FindAllString(cover.Body.String(), -1)
		slices.Sort(colors)
		colorSets[strings.Join(slices.Compact(colors), "")] = true
	}

	assertEqual(t, 60, len(colorSets))
}

func TestIllustrationPathsListTheCoverBeforeTheRooms(t *testing.T) {
	paths := photos.NewIllustrationLibrary().ListPaths(7, photos.Tudor)

	expected := "7/tudor.svg 7/living-room.svg 7/kitchen.svg 7/dining-room.svg 7/bedroom.svg 7/bathroom.svg"
	assertEqual(t, expected, strings.Join(paths, " "))
}

func TestIllustrationIsDeterministic(t *testing.T) {
	first := getPhoto(t, photos.NewIllustrationLibrary(), "3/cape.svg")
	second := getPhoto(t, photos.NewIllustrationLibrary(), "3/cape.svg")

	assertEqual(t, first.Body.String(), second.Body.String())
}

func TestIllustrationIsServedAsCacheableSVG(t *testing.T) {
	response := getPhoto(t, photos.NewIllustrationLibrary(), "3/cape.svg")

	assertEqual(t, "image/svg+xml", response.Header().Get("Content-Type"))
	assertEqual(t, "public, max-age=3600", response.Header().Get("Cache-Control"))
}

func TestUnknownIllustrationIsNotFound(t *testing.T) {
	for _, path := range []string{"cape.svg", "3/castle.svg", "3/window.svg", "-1/cape.svg", "99999999999999999999/cape.svg"} {
		t.Run(path, func(t *testing.T) {
			assertEqual(t, http.StatusNotFound, getPhoto(t, photos.NewIllustrationLibrary(), path).Code)
		})
	}
}

func getPhoto(t *testing.T, library photos.Library, path string) *httptest.ResponseRecorder {
	t.Helper()
	response := httptest.NewRecorder()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/photos/"+path, nil)
	http.StripPrefix("/photos", library).ServeHTTP(response, request)
	return response
}

func listElementNames(t *testing.T, library photos.Library, path string) []string {
	t.Helper()
	response := getPhoto(t, library, path)
	if response.Code != http.StatusOK {
		t.Fatalf("%s: expected status 200, actual %d: %s", path, response.Code, response.Body)
	}
	var names []string
	decoder := xml.NewDecoder(response.Body)
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return names
		}
		if err != nil {
			t.Fatalf("%s: %v", path, err)
		}
		if element, ok := token.(xml.StartElement); ok {
			names = append(names, element.Name.Local)
		}
	}
}

func assertEqual[T comparable](t *testing.T, expected, actual T) {
	t.Helper()
	if expected != actual {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}
