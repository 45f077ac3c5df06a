package photos

// palette maps a role, as the templates name it, to a color.
type palette map[string]color

type sky struct {
	Zenith, Middle, Horizon, Cloud color
	AmbientLight                   color
	SunY                           float64 // Relative to the ground line; negative is up.
	LitWindowRatio                 float64
	HasStars                       bool
}

type season struct {
	HasSnow bool

	colors palette
}

var (
	dawn = sky{
		Zenith: 0x8fb0ea, Middle: 0xf3cbd8, Horizon: 0xffe9c4, Cloud: 0xfff3ec,
		AmbientLight: 0xfff3f0, SunY: -330, LitWindowRatio: 0.4,
	}
	morning = sky{
		Zenith: 0x62bbdc, Middle: 0xb4e3e8, Horizon: 0xfff6d8, Cloud: 0xffffff,
		AmbientLight: 0xfffdf5, SunY: -375,
	}
	noon = sky{
		Zenith: 0x3c8fe4, Middle: 0x8cc8f5, Horizon: 0xe2f4fb, Cloud: 0xffffff,
		AmbientLight: 0xffffff, SunY: -410,
	}
	afternoon = sky{
		Zenith: 0x6fb0e6, Middle: 0xfbdca6, Horizon: 0xffb873, Cloud: 0xfff2d9,
		AmbientLight: 0xffefd6, SunY: -325, LitWindowRatio: 0.6,
	}
	sunset = sky{
		Zenith: 0x6a5bc4, Middle: 0xf2909a, Horizon: 0xffcf86, Cloud: 0xffc7ad,
		AmbientLight: 0xf2d5d6, SunY: -300, LitWindowRatio: 0.9,
	}
	dusk = sky{
		Zenith: 0x223a8c, Middle: 0x6f74d0, Horizon: 0xffbfa8, Cloud: 0x8f83d2,
		AmbientLight: 0xc6c4ec, SunY: -385, LitWindowRatio: 1, HasStars: true,
	}
)

var (
	spring = season{colors: palette{
		"lawn": 0x8cc063, "canopy": 0xf5aec4, "secondCanopy": 0x94c565, "shrub": 0x4b9160, "flower": 0xff8fb1,
	}}
	summer = season{colors: palette{
		"lawn": 0x74b356, "canopy": 0x4a9a58, "secondCanopy": 0x7db650, "shrub": 0x387f52, "flower": 0xb4bcff,
	}}
	autumn = season{colors: palette{
		"lawn": 0xa3ad55, "canopy": 0xe2622f, "secondCanopy": 0xf2b03a, "shrub": 0x587c48, "flower": 0xffb938,
	}}
	winter = season{HasSnow: true, colors: palette{
		"lawn": 0xf0f5ff, "canopy": 0xe6eefb, "secondCanopy": 0xdbe6f7, "shrub": 0x386a5f, "flower": 0xd9434b,
	}}
)

// The lengths of environments and exteriorPalettes are coprime, so that cycling through both by
// listing index reaches every pair.
var environments = []struct {
	sky    sky
	season season
}{
	{sunset, summer},
	{noon, autumn},
	{morning, spring},
	{dusk, summer},
	{afternoon, autumn},
	{noon, summer},
	{dusk, winter},
	{dawn, spring},
	{morning, winter},
}

var exteriorMaterials = palette{
	"trim": 0xfffcf5, "stone": 0xbdb6ad, "paving": 0xe3d6c3, "asphalt": 0x666b7d, "iron": 0x272b38,
	"bark": 0x59423a, "cedar": 0xc4854e, "stucco": 0xf5e9d2, "evergreen": 0x2c6656, "snow": 0xfafcff,
}

var exteriorPalettes = []palette{
	{"wall": 0xf3efe6, "roof": 0x454b5e, "accent": 0x28374a, "door": 0xc73a36, "brick": 0xb5563f},
	{"wall": 0x41628c, "roof": 0x4b4c59, "accent": 0x223350, "door": 0xf2b632, "brick": 0xa04a3c},
	{"wall": 0xf5d27c, "roof": 0x59606e, "accent": 0x2f5a4c, "door": 0x27594b, "brick": 0xc46c4a},
	{"wall": 0xa9c9dc, "roof": 0x4c5670, "accent": 0x2e4a70, "door": 0xe86a50, "brick": 0xcf9068},
	{"wall": 0x8fa888, "roof": 0x65504a, "accent": 0x3b5546, "door": 0xa8452f, "brick": 0x96604e},
	{"wall": 0xb5483e, "roof": 0x42444f, "accent": 0x35303a, "door": 0x2b4560, "brick": 0xad5f4a},
	{"wall": 0xd3bfa4, "roof": 0x4a6264, "accent": 0x34686e, "door": 0x1f8a8c, "brick": 0xbd6652},
}

var interiorMaterials = palette{
	"trim": 0xfffcf6, "linen": 0xf3ebdd, "brass": 0xd2a24c, "iron": 0x2d303c, "steel": 0xc6ccd4,
	"leaf": 0x3f8559, "clay": 0xcb7a55, "lamp": 0xffe9b3, "mirror": 0xcfe4ea,
}

var interiorPalettes = []palette{
	{"wall": 0xf0e4d2, "floor": 0xcf9c66, "wood": 0x96603a, "primary": 0x2f6f73, "accent": 0xe8a23c, "cabinet": 0x2f6f73},
	{"wall": 0x3f5b7a, "floor": 0xc79563, "wood": 0x8a5736, "primary": 0xc98548, "accent": 0x8fb3c4, "cabinet": 0xd5dde3},
	{"wall": 0xbccbb2, "floor": 0xdcb585, "wood": 0xa8744a, "primary": 0x476b57, "accent": 0xdd8462, "cabinet": 0x476b57},
	{"wall": 0xdbe6ee, "floor": 0xb5825a, "wood": 0x7d5238, "primary": 0x34507e, "accent": 0xee9a78, "cabinet": 0x34507e},
	{"wall": 0xf0d3c4, "floor": 0xc89868, "wood": 0x8e5c3e, "primary": 0xb4573f, "accent": 0x5f8f86, "cabinet": 0x9db3a0},
	{"wall": 0x47705f, "floor": 0xd6ac7a, "wood": 0x93603c, "primary": 0xd9a648, "accent": 0xc9644a, "cabinet": 0xece2cc},
	{"wall": 0xe6e0ea, "floor": 0xd9b990, "wood": 0xa2734e, "primary": 0x625694, "accent": 0xecb558, "cabinet": 0x565a78},
}
