package photos

import (
	"bytes"
	"embed"
	"fmt"
	"net/http"
	"regexp"
	"strconv"
	"text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	templates = template.Must(template.New("").
			Option("missingkey=error").
			Funcs(templateFunctions).
			ParseFS(templateFiles, "templates/*/*.tmpl"))

	// Captures the listing index and the file name of a path such as "12/kitchen.svg".
	illustrationPathPattern = regexp.MustCompile(`^/?(\d+)/([a-z-]+\.svg)$`)

	roomKinds = []string{"living-room", "kitchen", "dining-room", "bedroom", "bathroom"}
)

var templateFunctions = template.FuncMap{
	"add":  func(a, b float64) float64 { return a + b },
	"mul":  func(a, b float64) float64 { return a * b },
	"list": func(values ...float64) []float64 { return values },
	"seq":  buildSequence,
	"fill": func(fill color, target region) region {
		target.Fill = fill
		return target
	},
}

type illustrationLibrary struct{}

// NewIllustrationLibrary returns a Library of 3:2 SVG illustrations. Within one Style, any 63
// consecutive listing indexes have covers that differ in palette, sky or season.
func NewIllustrationLibrary() Library {
	return illustrationLibrary{}
}

func (illustrationLibrary) ListPaths(listingIndex int, style Style) []string {
	var paths []string
	for _, subject := range append([]string{string(style)}, roomKinds...) {
		paths = append(paths, fmt.Sprintf("%d/%s.svg", listingIndex, subject))
	}
	return paths
}

func (illustrationLibrary) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	subject, listingIndex, ok := parseIllustrationPath(request.URL.Path)
	if !ok {
		http.NotFound(writer, request)
		return
	}
	document, err := renderDocument(subject, newScene(listingIndex))
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "image/svg+xml")
	writer.Header().Set("Cache-Control", cacheControl)
	_, _ = writer.Write(document) // A write fails only after the client has disconnected.
}

func parseIllustrationPath(path string) (subject *template.Template, listingIndex int, ok bool) {
	match := illustrationPathPattern.FindStringSubmatch(path)
	if match == nil {
		return nil, 0, false
	}
	subject = templates.Lookup(match[2] + ".tmpl")
	listingIndex, err := strconv.Atoi(match[1])
	return subject, listingIndex, subject != nil && err == nil
}

func renderDocument(subject *template.Template, data *scene) ([]byte, error) {
	var body, document bytes.Buffer
	if err := subject.Execute(&body, data); err != nil {
		return nil, fmt.Errorf("render illustration body: %w", err)
	}
	layoutData := map[string]any{"Scene": data, "Body": body.String()}
	if err := templates.ExecuteTemplate(&document, "document", layoutData); err != nil {
		return nil, fmt.Errorf("render illustration document: %w", err)
	}
	return document.Bytes(), nil
}
