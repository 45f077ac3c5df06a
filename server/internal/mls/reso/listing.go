package reso

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/keyhour/keyhour/server/internal/optional"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Listing is a Property record in Keyhour's terms. A nil or empty field is unknown.
type Listing struct {
	MLSNumber  string
	Address    string
	City       string
	State      string
	PostalCode string
	// Areas are ordered from the smallest to the largest.
	Areas []string
	Lat   *float64
	Lng   *float64
	// IsLocationApproximate marks coordinates that did not come from the feed.
	IsLocationApproximate bool
	Price                 *int64
	Beds                  *int
	Baths                 *float64
	LivingAreaSqFt        *int
	YearBuilt             *int
	Description           string
	// Photos is nil when the photos are unchanged, and empty when the listing has none.
	Photos       []string
	Status       store.ListingStatus
	Label        *store.ListingLabel
	AgentMLSID   string
	AgentKey     string
	CoAgentMLSID string
	CoAgentKey   string
	Instructions string
	TimeZone     string
	ListedAt     time.Time
}

// propertyRecord lists the only fields that are read. Access codes, private remarks, and owner and
// occupant details are never decoded.
type propertyRecord struct {
	replicationFields
	addressFields

	ListingKey     text
	ListingID      text `json:"ListingId"`
	StandardStatus text
	PropertyType   text

	SubdivisionName text
	MLSAreaMajor    text
	CountyOrParish  text
	Latitude        number
	Longitude       number

	ListPrice             number
	BedroomsTotal         number
	BathroomsFull         number
	BathroomsThreeQuarter number
	BathroomsHalf         number
	BathroomsTotalInteger number
	LivingArea            number
	YearBuilt             number
	PublicRemarks         text
	Media                 mediaList

	ListAgentMLSID   text `json:"ListAgentMlsId"`
	ListAgentKey     text
	CoListAgentMLSID text `json:"CoListAgentMlsId"`
	CoListAgentKey   text

	ShowingInstructions    text
	PropertyTimeZoneName   text
	OriginalEntryTimestamp timestamp
	ListingContractDate    timestamp
}

type statusMapping struct {
	status    store.ListingStatus
	label     *store.ListingLabel
	isRemoved bool
}

var statusMappings = map[string]statusMapping{
	"active":              {status: store.ListingStatusActive},
	"activeundercontract": {status: store.ListingStatusActive, label: new(store.ListingLabelUnderContract)},
	"comingsoon":          {status: store.ListingStatusActive, label: new(store.ListingLabelComingSoon)},
	"pending":             {status: store.ListingStatusPending},
	"closed":              {status: store.ListingStatusSold},
	"hold":                {status: store.ListingStatusWithdrawn},
	"withdrawn":           {status: store.ListingStatusWithdrawn},
	"canceled":            {status: store.ListingStatusWithdrawn},
	"cancelled":           {status: store.ListingStatusWithdrawn},
	"expired":             {status: store.ListingStatusWithdrawn},
	"delete":              {isRemoved: true},
	"incomplete":          {isRemoved: true},
}

// Values above these limits are data entry errors.
const (
	maxPrice      = 1e11
	maxRoomCount  = 999
	maxLivingArea = 1e8
	maxYear       = 2200
)

func (v vendor) mapProperty(record propertyRecord) Change[Listing] {
	change := Change[Listing]{Key: string(record.ListingKey), Cursor: v.getCursor(record.replicationFields)}
	change.ModifiedAt = cmp.Or(time.Time(record.ModificationTimestamp), change.Cursor)
	switch {
	case !record.ListingKey.isValidID():
		change.SkipReason = "ListingKey is missing or invalid"
	case record.isDeleted() || statusMappings[record.StandardStatus.toLookup()].isRemoved:
		change.IsRemoved = true
	case record.isLease():
		// The listing may have been stored while it was for sale.
		change.IsRemoved, change.SkipReason = true, "PropertyType is a lease"
	case !record.ListingID.isValidID():
		change.SkipReason = "ListingId is missing or invalid"
	case change.Cursor.IsZero():
		change.SkipReason = v.cursorField + " is missing or invalid"
	default:
		change.Record = v.buildListing(record)
	}
	return change
}

func (v vendor) buildListing(record propertyRecord) *Listing {
	status := statusMappings[record.StandardStatus.toLookup()]
	listing := &Listing{
		MLSNumber:      v.formatID(record.ListingID),
		Address:        record.formatStreetAddress(),
		City:           record.City.toLine(),
		State:          record.StateOrProvince.toLine(),
		PostalCode:     record.formatPostalCode(),
		Areas:          record.listAreas(),
		Price:          roundNumber[int64](record.ListPrice, 1, maxPrice),
		Beds:           roundNumber[int](record.BedroomsTotal, 0, maxRoomCount),
		Baths:          record.countBaths(),
		LivingAreaSqFt: roundNumber[int](record.LivingArea, 1, maxLivingArea),
		YearBuilt:      roundNumber[int](record.YearBuilt, 1000, maxYear),
		Description:    record.PublicRemarks.toParagraph(),
		Photos:         record.Media.listPhotoURLs(),
		Status:         status.status,
		Label:          status.label,
		AgentMLSID:     v.formatID(record.ListAgentMLSID),
		AgentKey:       record.ListAgentKey.toLine(),
		CoAgentMLSID:   v.formatID(record.CoListAgentMLSID),
		CoAgentKey:     record.CoListAgentKey.toLine(),
		Instructions:   record.ShowingInstructions.toParagraph(),
		TimeZone:       record.PropertyTimeZoneName.toLine(),
		ListedAt:       time.Time(cmp.Or(record.OriginalEntryTimestamp, record.ListingContractDate)),
	}
	listing.Lat, listing.Lng = record.getCoordinates()
	if v.forbidsPhotoLinks {
		listing.Photos = []string{}
	}
	return listing
}

func (r propertyRecord) isLease() bool {
	propertyType := r.PropertyType.toLookup()
	return strings.HasSuffix(propertyType, "lease") || strings.HasSuffix(propertyType, "rental")
}

// areaPlaceholders are what agents type into a required area field that does not apply.
var areaPlaceholders = []string{"", "na", "none", "other", "unknown", "notapplicable"}

func (r propertyRecord) listAreas() []string {
	var areas []string
	for _, area := range []text{r.SubdivisionName, r.MLSAreaMajor, r.CountyOrParish} {
		if !slices.Contains(areaPlaceholders, area.toLookup()) {
			areas = append(areas, area.toLine())
		}
	}
	return areas
}

func (r propertyRecord) getCoordinates() (lat, lng *float64) {
	lat, lng = r.Latitude.toFloat(-90, 90), r.Longitude.toFloat(-180, 180)
	if lat == nil || lng == nil || *lat == 0 || *lng == 0 {
		return nil, nil
	}
	return lat, lng
}

// countBaths prefers the parts, because BathroomsTotalInteger counts 2.5 baths as 3.
func (r propertyRecord) countBaths() *float64 {
	getCount := func(source number) float64 { return optional.GetOrDefault(source.toFloat(0, maxRoomCount), 0) }
	total := r.BathroomsTotalInteger.toFloat(1, maxRoomCount)
	mainBathCount := getCount(r.BathroomsFull) + 0.75*getCount(r.BathroomsThreeQuarter)
	sum := mainBathCount + 0.5*getCount(r.BathroomsHalf)
	if sum == 0 || (mainBathCount == 0 && !r.BathroomsFull.isKnown) {
		return total
	}
	return &sum
}
