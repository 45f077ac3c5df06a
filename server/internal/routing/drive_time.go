package routing

import "math"

const earthRadiusKm = 6371.0

// Drive minutes are driveCoefficient × km^driveExponent, a fit to routed trips. The exponent is
// below 1 because longer trips use faster roads.
const (
	driveCoefficient = 4.163
	driveExponent    = 0.605
)

// ParkingMin is the time from the end of a drive to the front door. It is part of every schedule
// and of no drive time.
const ParkingMin = 5

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// EstimateDriveMin returns the minutes of driving between two points, from their distance alone.
func EstimateDriveMin(origin, destination Point) int {
	return int(math.Round(driveCoefficient * math.Pow(calculateDistanceKm(origin, destination), driveExponent)))
}

// calculateDistanceKm returns the great-circle distance by the haversine formula.
func calculateDistanceKm(origin, destination Point) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((destination.Lat - origin.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((destination.Lng - origin.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine +
		math.Cos(origin.Lat*radiansPerDegree)*math.Cos(destination.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}
