package mls

import "iter"

// prefetchPages reads the next page while the caller stores the current one. A caller that stops early
// cancels the context of pages, which ends a read in progress.
func prefetchPages[Page any](pages iter.Seq2[Page, error]) iter.Seq2[Page, error] {
	type result struct {
		page Page
		err  error
	}
	return func(yield func(Page, error) bool) {
		results, stopped := make(chan result), make(chan struct{})
		defer close(stopped)
		go func() {
			defer close(results)
			for page, err := range pages {
				select {
				case results <- result{page, err}:
				case <-stopped:
					return
				}
			}
		}()
		for result := range results {
			if !yield(result.page, result.err) {
				return
			}
		}
	}
}
