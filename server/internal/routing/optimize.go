package routing

// alternativeSavingMin is how much earlier a longer route must finish to be worth offering.
const alternativeSavingMin = 30

// Plan is the result of OptimizeTour.
type Plan struct {
	// Best is the best route among those that drive no longer than the original order.
	Best Route
	// Alternative is a longer route that has no conflict where Best has some or, failing that, one that
	// finishes at least 30 minutes earlier without more conflicts. It is nil if there is neither.
	Alternative      *Route
	OriginalDriveMin int
}

// ScheduleTour returns the route that visits the stops in their original order.
func ScheduleTour(tour Tour) Route {
	planner := newPlanner(tour)
	return planner.scheduleOrder(planner.buildOriginalOrder())
}

// OptimizeTour ranks orders by fewest conflicts, then fewest drive minutes, then earliest finish.
//
// The candidates are the original order, which wins a tie, and every chronological order. Any other
// order could miss a fixed stop by hours for the same one conflict as arriving minutes late.
//
// Time and memory double with each stop, so callers limit their number.
func OptimizeTour(tour Tour) Plan {
	planner := newPlanner(tour)
	planner.remainingDriveMin = planner.buildRemainingDrives()
	original := planner.scheduleOrder(planner.buildOriginalOrder())
	best := planner.findBestRoute(original)
	return Plan{Best: best, Alternative: planner.findAlternative(original, best.Cost), OriginalDriveMin: original.DriveMin}
}

func (p *planner) findBestRoute(original Route) Route {
	best := original
	isImprovement := func(cost Cost) bool {
		return cost.DriveMin <= original.DriveMin && cost.isBetterThan(best.Cost)
	}
	// The heuristic's route is the bound that lets the exact search discard most paths early.
	if route := p.improveWithTwoOpt(p.buildNearestNeighborOrder()); route.isChronological() && isImprovement(route.Cost) {
		best = route
	}
	// Each allowed conflict multiplies the number of paths, so the limit is raised one at a time.
	for conflictLimit := range best.ConflictCount + 1 {
		isAcceptable := func(cost Cost) bool { return cost.ConflictCount <= conflictLimit && isImprovement(cost) }
		if route := p.searchBestRoute(isAcceptable); route != nil {
			return *route
		}
	}
	return best
}

func (p *planner) findAlternative(original Route, best Cost) *Route {
	if best.ConflictCount > 0 {
		if route := p.searchBestRoute(func(cost Cost) bool { return cost.ConflictCount == 0 }); route != nil {
			return route
		}
	}
	finishesEarlier := func(cost Cost) bool {
		return cost.ConflictCount <= best.ConflictCount && cost.Finish <= best.Finish-alternativeSavingMin
	}
	route := p.searchBestRoute(finishesEarlier)
	if finishesEarlier(original.Cost) && (route == nil || !route.isBetterThan(original.Cost)) {
		return &original
	}
	return route
}
