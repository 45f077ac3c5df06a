package routing

import "slices"

// buildNearestNeighborOrder always drives to the closest unvisited stop.
func (p *planner) buildNearestNeighborOrder() []int {
	var order []int
	unvisited := p.buildOriginalOrder()
	currentIndex := p.originIndex
	for len(unvisited) > 0 {
		driveMin := p.driveMin[currentIndex]
		currentIndex = slices.MinFunc(unvisited, func(first, second int) int { return driveMin[first] - driveMin[second] })
		unvisited = slices.DeleteFunc(unvisited, func(index int) bool { return index == currentIndex })
		order = append(order, currentIndex)
	}
	return order
}

// improveWithTwoOpt reverses segments of order, in place, until no reversal gives a better route.
func (p *planner) improveWithTwoOpt(order []int) Route {
	best := p.scheduleOrder(order)
	for hasImproved := true; hasImproved; {
		hasImproved = false
		for first := range order {
			for last := first + 1; last < len(order); last++ {
				segment := order[first : last+1]
				slices.Reverse(segment)
				if candidate := p.scheduleOrder(order); candidate.isBetterThan(best.Cost) {
					best, hasImproved = candidate, true
				} else {
					slices.Reverse(segment)
				}
			}
		}
	}
	return best
}
