package routing

import (
	"math"
	"slices"
)

// stopSet has bit i set if it contains the stop with index i.
type stopSet int

func (s stopSet) hasStop(stopIndex int) bool {
	return s&(1<<stopIndex) != 0
}

func (s stopSet) addStop(stopIndex int) stopSet {
	return s | 1<<stopIndex
}

func (s stopSet) removeStop(stopIndex int) stopSet {
	return s &^ (1 << stopIndex)
}

// path is the beginning of a route, linked from its last stop back to the origin.
type path struct {
	Cost
	lastIndex int
	previous  *path
}

// searchBestRoute returns the best chronological route whose cost isAcceptable, or nil if there is none.
// isAcceptable must accept every cost that dominates a cost that it accepts.
//
// It is a dynamic program over the subsets of stops. Paths through the same subset that end at the
// same stop have the same continuations, so only the non-dominated ones are kept. The shortest is not
// enough: a longer path may wait less, and so reach a later stop in time.
func (p *planner) searchBestRoute(isAcceptable func(Cost) bool) *Route {
	pathsBySubset := make([][]path, p.allStops+1)
	pathsBySubset[0] = []path{{Cost: Cost{Finish: p.Departure}, lastIndex: p.originIndex}}

	// Both buffers are reused, which leaves one allocation per subset.
	var candidates, accepted []path
	for subset := stopSet(1); subset <= p.allStops; subset++ {
		accepted = accepted[:0]
		nextFixedStart := p.findNextFixedStart(subset)
		for lastIndex := range p.Stops {
			if !subset.hasStop(lastIndex) {
				continue
			}
			candidates = p.extendPaths(candidates[:0], pathsBySubset[subset.removeStop(lastIndex)], lastIndex)
			for _, candidate := range candidates {
				isChronological := p.Stops[lastIndex].getScheduledStart(candidate.Finish) <= nextFixedStart
				if isChronological && isAcceptable(p.calculateLowerBound(candidate, subset)) {
					accepted = append(accepted, candidate)
				}
			}
		}
		pathsBySubset[subset] = slices.Clone(accepted)
	}
	return p.scheduleBestPath(pathsBySubset[p.allStops])
}

// extendPaths continues each of paths to stopIndex and appends the non-dominated results to extended.
func (p *planner) extendPaths(extended, paths []path, stopIndex int) []path {
	for index := range paths {
		previous := &paths[index]
		cost := previous.addVisit(&p.Stops[stopIndex], p.driveMin[previous.lastIndex][stopIndex])
		if slices.ContainsFunc(extended, func(other path) bool { return cost.isDominatedBy(other.Cost) }) {
			continue
		}
		extended = slices.DeleteFunc(extended, func(other path) bool { return other.isDominatedBy(cost) })
		extended = append(extended, path{Cost: cost, lastIndex: stopIndex, previous: previous})
	}
	return extended
}

// findNextFixedStart returns the earliest start of a fixed stop outside visited, or math.MaxInt.
func (p *planner) findNextFixedStart(visited stopSet) int {
	nextStart := math.MaxInt
	for stopIndex := range p.Stops {
		if stop := &p.Stops[stopIndex]; stop.IsFixed && !visited.hasStop(stopIndex) {
			nextStart = min(nextStart, *stop.BookedStart)
		}
	}
	return nextStart
}

func (p *planner) scheduleBestPath(paths []path) *Route {
	if len(paths) == 0 {
		return nil
	}
	best := paths[0]
	for _, candidate := range paths {
		if candidate.isBetterThan(best.Cost) {
			best = candidate
		}
	}
	var order []int
	for step := &best; step.previous != nil; step = step.previous {
		order = append(order, step.lastIndex)
	}
	slices.Reverse(order)
	return new(p.scheduleOrder(order))
}
