package photos

import (
	"fmt"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"strings"
)

const (
	roomFilePrefix = "interior"
	maxRoomCount   = 5
)

var imageExtensions = []string{".jpg", ".jpeg", ".png"}

type directoryLibrary struct {
	directory  string
	coverNames []string
	roomNames  []string
}

// NewDirectoryLibrary returns a Library of the JPEG and PNG files in directory. Files whose name
// starts with "interior" are rooms and the others are covers, which are used for every Style.
// It fails if directory is unreadable or holds no cover.
func NewDirectoryLibrary(directory string) (Library, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("read photo directory: %w", err)
	}
	library := directoryLibrary{directory: directory}
	for _, entry := range entries {
		name := strings.ToLower(entry.Name())
		if entry.IsDir() || strings.HasPrefix(name, ".") || !slices.Contains(imageExtensions, filepath.Ext(name)) {
			continue
		}
		if strings.HasPrefix(name, roomFilePrefix) {
			library.roomNames = append(library.roomNames, entry.Name())
		} else {
			library.coverNames = append(library.coverNames, entry.Name())
		}
	}
	if len(library.coverNames) == 0 {
		return nil, fmt.Errorf(
			"photo directory %q has no cover: expected a JPEG or PNG file whose name does not start with %q",
			directory, roomFilePrefix)
	}
	return library, nil
}

func (l directoryLibrary) ListPaths(listingIndex int, _ Style) []string {
	paths := []string{url.PathEscape(selectCyclic(l.coverNames, listingIndex))}
	for offset := range min(len(l.roomNames), maxRoomCount) {
		paths = append(paths, url.PathEscape(selectCyclic(l.roomNames, listingIndex+offset)))
	}
	return paths
}

func (l directoryLibrary) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	name := strings.TrimPrefix(request.URL.Path, "/")
	if !slices.Contains(l.coverNames, name) && !slices.Contains(l.roomNames, name) {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Cache-Control", cacheControl)
	http.ServeFileFS(writer, request, os.DirFS(l.directory), name)
}
