package address

import "regexp"

// correctablePattern excludes numbers and short words, where one edit gives a different address, and
// bounds the number of corrections.
var correctablePattern = regexp.MustCompile(`^[a-z]{4,24}$`)

// ListCorrections returns every text that is one typo away from the Word of a Term: a letter added,
// omitted or replaced, or two adjacent letters swapped. The result can contain duplicates.
func ListCorrections(word string) []string {
	if !correctablePattern.MatchString(word) {
		return nil
	}
	var corrections []string
	for index := range len(word) + 1 {
		prefix, suffix := word[:index], word[index:]
		for letter := 'a'; letter <= 'z'; letter++ {
			corrections = append(corrections, prefix+string(letter)+suffix)
			if len(suffix) >= 1 {
				corrections = append(corrections, prefix+string(letter)+suffix[1:])
			}
		}
		if len(suffix) >= 1 {
			corrections = append(corrections, prefix+suffix[1:])
		}
		if len(suffix) >= 2 {
			corrections = append(corrections, prefix+suffix[1:2]+suffix[:1]+suffix[2:])
		}
	}
	return corrections
}
