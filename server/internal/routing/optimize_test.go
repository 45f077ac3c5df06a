package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildPoint returns the point northKm north of the origin of buildTour.
func buildPoint(northKm float64) Point {
	return Point{Lat: 41.9 + northKm/111.195, Lng: -87.65}
}

// buildTour departs at 9:00.
func buildTour(stops ...Stop) Tour {
	return Tour{Origin: buildPoint(0), Departure: 9 * 60, Stops: stops}
}

func buildOpenStop(northKm float64, firstStart int) Stop {
	return Stop{Location: buildPoint(northKm), DurationMin: 30, OpenRanges: []StartRange{{First: firstStart, Last: 17*60 + 30}}}
}

func buildFixedStop(northKm float64, start int) Stop {
	return Stop{Location: buildPoint(northKm), DurationMin: 30, BookedStart: &start, IsFixed: true}
}

func listStopIndexes(route Route) []int {
	var stopIndexes []int
	for _, visit := range route.Visits {
		stopIndexes = append(stopIndexes, visit.StopIndex)
	}
	return stopIndexes
}

func TestDriveMinutesGrowSlowerThanDistance(t *testing.T) {
	for distanceKm, expected := range map[float64]int{0: 0, 1: 4, 10: 17, 50: 44} {
		assert.Equal(t, expected, EstimateDriveMin(buildPoint(0), buildPoint(distanceKm)), "%v km", distanceKm)
	}
}

func TestStartIsTheFirstMarkAfterDrivingAndParking(t *testing.T) {
	route := ScheduleTour(buildTour(buildOpenStop(10, 9*60)))

	assert.Equal(t, []Visit{{DriveMin: 17, Start: 9*60 + 25}}, route.Visits)
}

func TestFixedStopThatIsReachedLateKeepsItsStart(t *testing.T) {
	route := ScheduleTour(buildTour(buildFixedStop(10, 9*60+15)))

	assert.Equal(t, []Visit{{DriveMin: 17, Start: 9*60 + 15, HasConflict: true, LateMin: 7}}, route.Visits)
}

func TestBookedStartIsValidOutsideTheOpenRanges(t *testing.T) {
	stop := buildOpenStop(1, 12*60)
	stop.BookedStart = new(10*60 + 7)

	assert.Equal(t, 10*60+7, ScheduleTour(buildTour(stop)).Visits[0].Start)
}

func TestTwoOptImprovesTheNearestNeighborOrder(t *testing.T) {
	planner := newPlanner(buildTour(buildOpenStop(1, 0), buildOpenStop(-2, 0), buildOpenStop(5, 0)))
	order := planner.buildNearestNeighborOrder()
	require.Equal(t, []int{0, 1, 2}, order)

	assert.Equal(t, []int{1, 0, 2}, listStopIndexes(planner.improveWithTwoOpt(order)))
}

func TestOriginalOrderWinsATie(t *testing.T) {
	plan := OptimizeTour(buildTour(buildOpenStop(3, 0), buildOpenStop(3, 0), buildOpenStop(3, 0)))

	assert.Equal(t, []int{0, 1, 2}, listStopIndexes(plan.Best))
}

func TestUnavoidablyLateStopIsNotPutOffToSaveDriving(t *testing.T) {
	stops := []Stop{buildFixedStop(1, 9*60+15), buildFixedStop(10, 9*60+45), buildOpenStop(2, 0)}

	plan := OptimizeTour(buildTour(stops...))

	assert.Equal(t, []int{0, 1, 2}, listStopIndexes(plan.Best))
}

func TestLongerOrderWithoutConflictsIsTheAlternative(t *testing.T) {
	plan := OptimizeTour(buildTour(buildOpenStop(1, 0), buildFixedStop(10, 9*60+30)))

	assert.Equal(t, 1, plan.Best.ConflictCount)
	require.NotNil(t, plan.Alternative)
	assert.Equal(t, []int{1, 0}, listStopIndexes(*plan.Alternative))
	assert.Zero(t, plan.Alternative.ConflictCount)
}

func TestLongerOrderThatFinishesMuchEarlierIsTheAlternative(t *testing.T) {
	plan := OptimizeTour(buildTour(buildOpenStop(1, 13*60), buildOpenStop(10, 0)))

	assert.Equal(t, 14*60+25, plan.Best.Finish)
	require.NotNil(t, plan.Alternative)
	assert.Equal(t, 13*60+30, plan.Alternative.Finish)
}
