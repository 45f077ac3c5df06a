package routing

import (
	"math"
	"slices"
)

// buildRemainingDrives returns, at [visited][lastIndex], the shortest drive from lastIndex through
// all the stops outside visited if times are ignored.
func (p *planner) buildRemainingDrives() [][]int {
	remaining := make([][]int, p.allStops+1)
	remaining[p.allStops] = make([]int, len(p.Stops))
	for visited := p.allStops - 1; visited > 0; visited-- {
		shortest := slices.Repeat([]int{math.MaxInt}, len(p.Stops))
		for nextIndex := range p.Stops {
			if visited.hasStop(nextIndex) {
				continue
			}
			afterNextMin := remaining[visited.addStop(nextIndex)][nextIndex]
			for lastIndex := range shortest {
				shortest[lastIndex] = min(shortest[lastIndex], p.driveMin[lastIndex][nextIndex]+afterNextMin)
			}
		}
		remaining[visited] = shortest
	}
	return remaining
}

// calculateLowerBound returns a cost that dominates every route that begins with prefix, a path through
// the stops in visited.
func (p *planner) calculateLowerBound(prefix path, visited stopSet) Cost {
	remainingDriveMin := p.remainingDriveMin[visited][prefix.lastIndex]
	bound := prefix.Cost
	bound.DriveMin += remainingDriveMin
	finishWithoutWaiting := prefix.Finish + remainingDriveMin
	for stopIndex, driveMin := range p.driveMin[prefix.lastIndex] {
		if visited.hasStop(stopIndex) {
			continue
		}
		// No stop does better than being visited next.
		stop := &p.Stops[stopIndex]
		bestCase := prefix.addVisit(stop, driveMin)
		bound.ConflictCount += bestCase.ConflictCount - prefix.ConflictCount
		bound.Finish = max(bound.Finish, bestCase.Finish)
		finishWithoutWaiting += ParkingMin + stop.DurationMin
	}
	bound.Finish = max(bound.Finish, finishWithoutWaiting)
	return bound
}
