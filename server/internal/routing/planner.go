package routing

// planner is a tour with its drive-time matrix. An order is a permutation of the indexes of Stops.
type planner struct {
	Tour
	// driveMin[from][to] has a column for each stop, and a row for each stop and for originIndex.
	driveMin    [][]int
	originIndex int
	allStops    stopSet
	// remainingDriveMin is the result of buildRemainingDrives. Only the exact search needs it.
	remainingDriveMin [][]int
}

func newPlanner(tour Tour) *planner {
	planner := &planner{Tour: tour, originIndex: len(tour.Stops), allStops: 1<<len(tour.Stops) - 1}
	for _, stop := range tour.Stops {
		planner.driveMin = append(planner.driveMin, estimateDrivesFrom(stop.Location, tour.Stops))
	}
	planner.driveMin = append(planner.driveMin, estimateDrivesFrom(tour.Origin, tour.Stops))
	return planner
}

func estimateDrivesFrom(origin Point, stops []Stop) []int {
	driveMin := make([]int, len(stops))
	for index, stop := range stops {
		driveMin[index] = EstimateDriveMin(origin, stop.Location)
	}
	return driveMin
}

func (p *planner) buildOriginalOrder() []int {
	order := make([]int, len(p.Stops))
	for index := range order {
		order[index] = index
	}
	return order
}

func (p *planner) scheduleOrder(order []int) Route {
	route := Route{Visits: make([]Visit, 0, len(order)), Cost: Cost{Finish: p.Departure}}
	previousIndex := p.originIndex
	for _, stopIndex := range order {
		stop := &p.Stops[stopIndex]
		driveMin := p.driveMin[previousIndex][stopIndex]
		cost := route.addVisit(stop, driveMin)
		start := stop.getScheduledStart(cost.Finish)
		visit := Visit{
			StopIndex:   stopIndex,
			DriveMin:    driveMin,
			Start:       start,
			HasConflict: cost.ConflictCount > route.ConflictCount,
			LateMin:     cost.Finish - stop.DurationMin - start,
		}
		route = Route{Visits: append(route.Visits, visit), Cost: cost}
		previousIndex = stopIndex
	}
	return route
}
