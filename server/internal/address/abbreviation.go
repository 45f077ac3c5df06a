package address

import "regexp"

const unitWord = "unit"

var streetPrefixPattern = regexp.MustCompile(`^(\d.*|[nsew]|[ns][ew])$`)

// spellingsByAbbreviation lists the full spelling first, then other spellings in common use.
var spellingsByAbbreviation = map[string][]string{
	"aly":  {"alley"},
	"ave":  {"avenue", "av", "aven", "avn"},
	"blvd": {"boulevard", "boul", "blv"},
	"cir":  {"circle", "circ", "crcl"},
	"cres": {"crescent"},
	"cswy": {"causeway"},
	"ct":   {"court", "crt"},
	"ctr":  {"center", "centre"},
	"cv":   {"cove"},
	"dr":   {"drive", "drv"},
	"expy": {"expressway", "expwy"},
	"ext":  {"extension"},
	"ft":   {"fort"},
	"fwy":  {"freeway"},
	"hts":  {"heights"},
	"hwy":  {"highway"},
	"jct":  {"junction"},
	"ln":   {"lane"},
	"lndg": {"landing"},
	"mt":   {"mount"},
	"mtn":  {"mountain"},
	"pk":   {"park"},
	"pkwy": {"parkway", "pky"},
	"pl":   {"place"},
	"plz":  {"plaza"},
	"pt":   {"point"},
	"rd":   {"road"},
	"rdg":  {"ridge"},
	"rte":  {"route", "rt"},
	"sq":   {"square"},
	"st":   {"street", "str", "saint"},
	"ter":  {"terrace", "terr"},
	"tpke": {"turnpike"},
	"trl":  {"trail"},
	"wy":   {"way"},
	"xing": {"crossing"},

	"n":  {"north"},
	"s":  {"south"},
	"e":  {"east"},
	"w":  {"west"},
	"ne": {"northeast"},
	"nw": {"northwest"},
	"se": {"southeast"},
	"sw": {"southwest"},

	"1st":  {"first"},
	"2nd":  {"second"},
	"3rd":  {"third"},
	"4th":  {"fourth"},
	"5th":  {"fifth"},
	"6th":  {"sixth"},
	"7th":  {"seventh"},
	"8th":  {"eighth"},
	"9th":  {"ninth"},
	"10th": {"tenth"},

	unitWord: {"unit", "apartment", "apt", "suite", "ste"},
}

var abbreviationBySpelling = indexAbbreviations()

func indexAbbreviations() map[string]string {
	abbreviations := make(map[string]string)
	for abbreviation, spellings := range spellingsByAbbreviation {
		for _, spelling := range spellings {
			abbreviations[spelling] = abbreviation
		}
	}
	return abbreviations
}

func abbreviateWord(word string) string {
	if abbreviation, ok := abbreviationBySpelling[word]; ok {
		return abbreviation
	}
	return word
}

func expandWord(word string) string {
	if spellings, ok := spellingsByAbbreviation[abbreviateWord(word)]; ok {
		return spellings[0]
	}
	return word
}

// IsStreetPrefix reports whether word is a house number or a direction.
func IsStreetPrefix(word string) bool {
	return streetPrefixPattern.MatchString(NormalizeText(word))
}
