package photos

import "fmt"

// color is an sRGB value, 0xRRGGBB.
type color uint32

// Cool shadows and warm highlights keep mixed colors from turning gray.
const (
	shadowColor    color = 0x171a3a
	highlightColor color = 0xfffbee
)

// String returns the color in SVG's hexadecimal notation.
func (c color) String() string {
	return fmt.Sprintf("#%06x", uint32(c))
}

// Mix interpolates linearly from c (ratio 0) to other (ratio 1).
func (c color) Mix(other color, ratio float64) color {
	return c.combineChannels(other, func(a, b float64) float64 { return a + (b-a)*ratio })
}

// Darken mixes c with shadowColor.
func (c color) Darken(ratio float64) color {
	return c.Mix(shadowColor, ratio)
}

// Lighten mixes c with highlightColor.
func (c color) Lighten(ratio float64) color {
	return c.Mix(highlightColor, ratio)
}

// Deepen darkens c and raises its saturation, by mixing it with its own square.
func (c color) Deepen(ratio float64) color {
	return c.Mix(c.applyLight(c), ratio)
}

func (c color) applyLight(light color) color {
	return c.combineChannels(light, func(a, b float64) float64 { return a * b / 0xff })
}

func (c color) combineChannels(other color, combine func(a, b float64) float64) color {
	var result color
	for _, shift := range []int{16, 8, 0} {
		result |= color(combine(float64(c>>shift&0xff), float64(other>>shift&0xff))) << shift
	}
	return result
}
