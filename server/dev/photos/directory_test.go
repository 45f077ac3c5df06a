package photos_test

import (
	"errors"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/keyhour/keyhour/server/dev/photos"
)

func TestDirectoryPathsRotateCoversAndRoomsByListing(t *testing.T) {
	library := newDirectoryLibrary(t, "a.jpg", "b.PNG", "Interior-1.jpeg", "interior-2.jpg", "credits.csv", "._a.jpg")

	assertEqual(t, "a.jpg Interior-1.jpeg interior-2.jpg", strings.Join(library.ListPaths(0, photos.Cape), " "))
	assertEqual(t, "b.PNG interior-2.jpg Interior-1.jpeg", strings.Join(library.ListPaths(3, photos.Cape), " "))
}

func TestDirectoryPhotoIsServedAsCacheableImage(t *testing.T) {
	response := getPhoto(t, newDirectoryLibrary(t, "front.jpg"), "front.jpg")

	assertEqual(t, "image/jpeg", response.Header().Get("Content-Type"))
	assertEqual(t, "public, max-age=3600", response.Header().Get("Cache-Control"))
}

func TestDirectoryPhotoNameMayContainReservedURLCharacters(t *testing.T) {
	library := newDirectoryLibrary(t, "12 Elm St #3.jpg")

	response := getPhoto(t, library, library.ListPaths(0, photos.Cape)[0])

	assertEqual(t, "content of 12 Elm St #3.jpg", response.Body.String())
}

func TestDirectoryFileThatIsNotAPhotoIsNotFound(t *testing.T) {
	library := newDirectoryLibrary(t, "front.jpg", "credits.csv")

	assertEqual(t, http.StatusNotFound, getPhoto(t, library, "credits.csv").Code)
}

func TestDirectoryWithoutACoverIsRejected(t *testing.T) {
	_, err := photos.NewDirectoryLibrary(createDirectory(t, "interior-1.jpg"))

	if err == nil || !strings.Contains(err.Error(), "has no cover") {
		t.Errorf("expected a missing cover error, actual %v", err)
	}
}

func TestMissingDirectoryIsRejected(t *testing.T) {
	_, err := photos.NewDirectoryLibrary(filepath.Join(t.TempDir(), "missing"))

	if !errors.Is(err, fs.ErrNotExist) {
		t.Errorf("expected fs.ErrNotExist, actual %v", err)
	}
}

func newDirectoryLibrary(t *testing.T, fileNames ...string) photos.Library {
	t.Helper()
	library, err := photos.NewDirectoryLibrary(createDirectory(t, fileNames...))
	if err != nil {
		t.Fatal(err)
	}
	return library
}

func createDirectory(t *testing.T, fileNames ...string) string {
	t.Helper()
	directory := t.TempDir()
	for _, name := range fileNames {
		if err := os.WriteFile(filepath.Join(directory, name), []byte("content of "+name), 0o600); err != nil {
			t.Fatal(err)
		}
	}
	return directory
}
