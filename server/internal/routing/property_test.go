package routing

import (
	"flag"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func drawPoint(t *rapid.T) Point {
	return Point{
		Lat: 41.8 + float64(rapid.IntRange(0, 30).Draw(t, "lat"))*0.005,
		Lng: -87.8 + float64(rapid.IntRange(0, 30).Draw(t, "lng"))*0.005,
	}
}

func drawStop(t *rapid.T) Stop {
	stop := Stop{Location: drawPoint(t), DurationMin: rapid.SampledFrom([]int{15, 30, 45, 60}).Draw(t, "durationMin")}
	last := 8 * 60
	for range rapid.SampledFrom([]int{3, 2, 4, 1, 0}).Draw(t, "rangeCount") {
		first := last + 1 + 7*rapid.IntRange(0, 20).Draw(t, "gap")
		last = first + 11*rapid.IntRange(0, 30).Draw(t, "length")
		stop.OpenRanges = append(stop.OpenRanges, StartRange{First: first, Last: last})
	}
	if kind := rapid.SampledFrom([]string{"unbooked", "requested", "confirmed"}).Draw(t, "kind"); kind != "unbooked" {
		stop.BookedStart = new(9*60 + 37*rapid.IntRange(0, 15).Draw(t, "bookedStart"))
		stop.IsFixed = kind == "confirmed"
	}
	return stop
}

// checkTours checks property on the same tours of 2 to 8 stops in every run.
func checkTours(t *testing.T, property func(*rapid.T, Tour)) {
	require.NoError(t, flag.Set("rapid.seed", "20270615"))
	require.NoError(t, flag.Set("rapid.checks", "300"))
	rapid.Check(t, func(t *rapid.T) {
		stopCount := rapid.IntRange(2, 8).Draw(t, "stopCount")
		stops := rapid.SliceOfN(rapid.Custom(drawStop), stopCount, stopCount).Draw(t, "stops")
		property(t, Tour{Origin: drawPoint(t), Departure: 8 * 60, Stops: stops})
	})
}

// rankAllOrders tries every permutation and returns the costs of the candidates, best first.
func rankAllOrders(tour Tour) []Cost {
	planner := newPlanner(tour)
	order := planner.buildOriginalOrder()
	costs := []Cost{planner.scheduleOrder(order).Cost}
	var permuteFrom func(first int)
	permuteFrom = func(first int) {
		if first == len(order) {
			if route := planner.scheduleOrder(order); route.ConflictCount == 0 || route.isChronological() {
				costs = append(costs, route.Cost)
			}
		}
		for index := first; index < len(order); index++ {
			order[first], order[index] = order[index], order[first]
			permuteFrom(first + 1)
			order[first], order[index] = order[index], order[first]
		}
	}
	permuteFrom(0)
	slices.SortFunc(costs, func(first, second Cost) int {
		return slices.Compare([]int{first.ConflictCount, first.DriveMin, first.Finish}, []int{second.ConflictCount, second.DriveMin, second.Finish})
	})
	return costs
}

func findFirstCost(costs []Cost, isMatch func(Cost) bool) *Cost {
	if index := slices.IndexFunc(costs, isMatch); index >= 0 {
		return &costs[index]
	}
	return nil
}

func listRoutes(plan Plan) []Route {
	if plan.Alternative == nil {
		return []Route{plan.Best}
	}
	return []Route{plan.Best, *plan.Alternative}
}

// scanForStart tries every minute of two days, independently of findStart.
func scanForStart(stop Stop, arrival int) (start int, isFound bool) {
	for minute := arrival; minute < 48*60; minute++ {
		isOpen := slices.ContainsFunc(stop.OpenRanges, func(openRange StartRange) bool { return openRange.First <= minute && minute <= openRange.Last })
		if (isOpen && minute%5 == 0) || (stop.BookedStart != nil && minute == *stop.BookedStart) {
			return minute, true
		}
	}
	return 0, false
}

func TestBestRouteMatchesBruteForce(t *testing.T) {
	checkTours(t, func(t *rapid.T, tour Tour) {
		originalDriveMin := ScheduleTour(tour).DriveMin
		expected := findFirstCost(rankAllOrders(tour), func(cost Cost) bool { return cost.DriveMin <= originalDriveMin })

		require.Equal(t, *expected, OptimizeTour(tour).Best.Cost)
	})
}

func TestAlternativeMatchesBruteForce(t *testing.T) {
	alternativeCount := 0
	checkTours(t, func(t *rapid.T, tour Tour) {
		plan := OptimizeTour(tour)
		costs := rankAllOrders(tour)
		expected := findFirstCost(costs, func(cost Cost) bool {
			removesConflicts := plan.Best.ConflictCount > 0 && cost.ConflictCount == 0
			finishesEarlier := cost.ConflictCount <= plan.Best.ConflictCount && cost.Finish <= plan.Best.Finish-30
			return cost.DriveMin > plan.Best.DriveMin && (removesConflicts || finishesEarlier)
		})

		require.Equal(t, expected == nil, plan.Alternative == nil)
		if expected != nil {
			alternativeCount++
			require.Equal(t, *expected, plan.Alternative.Cost)
		}
	})
	require.Greater(t, alternativeCount, 20, "too few generated tours have an alternative")
}

func TestBestRouteNeverDrivesLongerThanTheOriginalOrder(t *testing.T) {
	checkTours(t, func(t *rapid.T, tour Tour) {
		require.LessOrEqual(t, OptimizeTour(tour).Best.DriveMin, ScheduleTour(tour).DriveMin)
	})
}

func TestEveryStopIsVisitedOnce(t *testing.T) {
	checkTours(t, func(t *rapid.T, tour Tour) {
		for _, route := range listRoutes(OptimizeTour(tour)) {
			require.ElementsMatch(t, newPlanner(tour).buildOriginalOrder(), listStopIndexes(route))
		}
	})
}

func TestFixedStartsNeverMove(t *testing.T) {
	checkTours(t, func(t *rapid.T, tour Tour) {
		for _, route := range listRoutes(OptimizeTour(tour)) {
			for _, visit := range route.Visits {
				if stop := tour.Stops[visit.StopIndex]; stop.IsFixed {
					require.Equal(t, *stop.BookedStart, visit.Start)
				}
			}
		}
	})
}

func TestOtherStopsGetTheEarliestValidStart(t *testing.T) {
	checkTours(t, func(t *rapid.T, tour Tour) {
		departure := tour.Departure
		for _, visit := range OptimizeTour(tour).Best.Visits {
			stop := tour.Stops[visit.StopIndex]
			if !stop.IsFixed {
				expectedStart, isFound := scanForStart(stop, departure+visit.DriveMin+ParkingMin)
				require.Equal(t, !isFound, visit.HasConflict)
				if isFound {
					require.Equal(t, expectedStart, visit.Start)
				}
			}
			departure = visit.Start + visit.LateMin + stop.DurationMin
		}
	})
}
