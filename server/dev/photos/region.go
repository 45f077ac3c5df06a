package photos

import (
	"fmt"
	"math"
	"math/rand/v2"
	"strings"
)

// goldenAngle, in radians, spreads consecutive points of a spiral evenly over a disk.
const goldenAngle = 2.399963

// region is the argument of a shared template: the symmetric trapezoid to draw in, and its color.
// The methods that return a string return SVG path data.
type region struct {
	*scene
	X, Top, Width, Height float64 // X is the horizontal center.
	Fill                  color

	inset float64
}

func (r region) Left() float64   { return r.X - r.Width/2 }
func (r region) Right() float64  { return r.X + r.Width/2 }
func (r region) Bottom() float64 { return r.Top + r.Height }

// Expand moves the side edges outward by dx, and the top and bottom edges by dy.
func (r region) Expand(dx, dy float64) region {
	r.Top -= dy
	r.Width += 2 * dx
	r.Height += 2 * dy
	return r
}

// Subregion returns a rectangle whose center offset x, top and size are fractions of r's size.
func (r region) Subregion(x, top, width, height float64) region {
	subregion := r.Box(r.X+x*r.Width, r.Top+top*r.Height, width*r.Width, height*r.Height)
	subregion.Fill = r.Fill
	return subregion
}

// IsLit reports whether a window in this region glows.
func (r region) IsLit() bool {
	return r.newRandom().Float64() < r.Sky.LitWindowRatio
}

// Outline returns the region's boundary.
func (r region) Outline() string {
	return fmt.Sprintf("M%.1f %.1fH%.1fL%.1f %.1fH%.1fZ",
		r.Left(), r.Bottom(), r.Right(), r.Right()-r.inset, r.Top, r.Left()+r.inset)
}

// Rows returns horizontal lines, spacing apart, clipped to the region.
func (r region) Rows(spacing float64) string {
	var path strings.Builder
	for _, y := range buildSequence(r.Top+spacing, r.Bottom()-1, spacing) {
		width := r.measureWidth(y)
		fmt.Fprintf(&path, "M%.1f %.1fh%.1f", r.X-width/2, y, width)
	}
	return path.String()
}

// Columns returns vertical lines, spacing apart, clipped to the region.
func (r region) Columns(spacing float64) string {
	var path strings.Builder
	for _, x := range buildSequence(r.Left()+spacing, r.Right()-1, spacing) {
		height := r.Height
		if edgeDistance := r.Width/2 - math.Abs(x-r.X); edgeDistance < r.inset {
			height *= edgeDistance / r.inset
		}
		fmt.Fprintf(&path, "M%.1f %.1fv%.1f", x, r.Bottom(), -height)
	}
	return path.String()
}

// Tiles returns a pseudorandom subset, of the given ratio, of the tiles of a running bond.
func (r region) Tiles(width, height, ratio float64) string {
	var path strings.Builder
	random := r.newRandom()
	for rowIndex, y := range buildSequence(r.Top, r.Bottom()-height, height) {
		halfWidth := r.measureWidth(y) / 2
		offset := float64(rowIndex%2) * width / 2
		for _, x := range buildSequence(r.X-halfWidth+offset, r.X+halfWidth-width, width) {
			if random.Float64() < ratio {
				fmt.Fprintf(&path, "M%.0f %.0fh%gv%gh%gz", x, y, width-1, height-1, 1-width)
			}
		}
	}
	return path.String()
}

// Dots returns count circles of about the given radius, scattered over the inscribed ellipse.
func (r region) Dots(count int, radius float64) string {
	return r.scatterShapes(count, func(variation float64) string {
		size := radius * (0.65 + 0.7*variation)
		return fmt.Sprintf("m-%.1[1]f 0a%.1[1]f %.1[1]f 0 0 0 %.1[2]f 0a%.1[1]f %.1[1]f 0 0 0 -%.1[2]f 0z", size, 2*size+0.1)
	})
}

// Leaves returns count leaf shapes of the given length, scattered over the inscribed ellipse.
func (r region) Leaves(count int, length float64) string {
	return r.scatterShapes(count, func(variation float64) string {
		dx, dy := length*math.Cos(variation*math.Pi), length*math.Sin(variation*math.Pi)
		controlX, controlY := (dx-dy)/2, (dy+dx)/2
		return fmt.Sprintf("q%.0f %.0f %.0f %.0fq%.0f %.0f %.0f %.0fz",
			controlX, controlY, dx, dy, -controlX, -controlY, -dx, -dy)
	})
}

// scatterShapes calls drawShape, with a variation in [0, 1), for relative path data at each point.
func (r region) scatterShapes(count int, drawShape func(variation float64) string) string {
	var path strings.Builder
	random := r.newRandom()
	for index := range count {
		distance := math.Sqrt((float64(index)+random.Float64())/float64(count)) / 2
		sine, cosine := math.Sincos(float64(index)*goldenAngle + random.Float64()/2)
		x, y := r.X+r.Width*distance*cosine, r.Top+r.Height*(0.5+distance*sine)
		fmt.Fprintf(&path, "M%.0f %.0f%s", x, y, drawShape(random.Float64()))
	}
	return path.String()
}

func (r region) measureWidth(y float64) float64 {
	return r.Width - 2*r.inset*(r.Bottom()-y)/r.Height
}

// newRandom seeds a generator from the listing and the position, so that rendering is repeatable.
func (r region) newRandom() *rand.Rand {
	positionSeed := math.Float64bits(r.X*math.Pi + r.Top*math.E)
	return rand.New(rand.NewPCG(positionSeed, uint64(r.listingIndex)))
}

// buildSequence returns first, first+step and so on, up to and including last.
func buildSequence(first, last, step float64) []float64 {
	var values []float64
	for value := first; value <= last; value += step {
		values = append(values, value)
	}
	return values
}
