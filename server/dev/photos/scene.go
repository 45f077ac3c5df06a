package photos

import "maps"

// scene is the template data that all illustrations of one listing share.
type scene struct {
	Sky        sky
	Season     season
	Exterior   palette // Under Sky.AmbientLight.
	Interior   palette
	IsMirrored bool

	listingIndex int
}

func newScene(listingIndex int) *scene {
	environment := selectCyclic(environments, listingIndex)
	exterior := mergePalettes(exteriorMaterials, environment.season.colors, selectCyclic(exteriorPalettes, listingIndex))
	for role, value := range exterior {
		exterior[role] = value.applyLight(environment.sky.AmbientLight)
	}
	return &scene{
		Sky:          environment.sky,
		Season:       environment.season,
		Exterior:     exterior,
		Interior:     mergePalettes(interiorMaterials, selectCyclic(interiorPalettes, listingIndex)),
		IsMirrored:   listingIndex%4 >= 2,
		listingIndex: listingIndex,
	}
}

// SelectVariant returns the option that this listing uses. The cycle shifts by one on each
// repetition, so that an option does not always coincide with the same sky or mirroring.
func (s *scene) SelectVariant(options ...any) any {
	return selectCyclic(options, s.listingIndex+s.listingIndex/len(options))
}

// Box returns a rectangular region centered on x.
func (s *scene) Box(x, top, width, height float64) region {
	return s.Trapezoid(x, top, width, height, 0)
}

// Gable returns a triangular region with its apex at (x, top).
func (s *scene) Gable(x, top, width, height float64) region {
	return s.Trapezoid(x, top, width, height, width/2)
}

// Trapezoid returns a region centered on x whose top edge is shorter by inset at each end.
func (s *scene) Trapezoid(x, top, width, height, inset float64) region {
	return region{scene: s, X: x, Top: top, Width: width, Height: height, Fill: s.Exterior["trim"], inset: inset}
}

func mergePalettes(palettes ...palette) palette {
	merged := palette{}
	for _, source := range palettes {
		maps.Copy(merged, source)
	}
	return merged
}

func selectCyclic[T any](items []T, index int) T {
	return items[index%len(items)]
}
