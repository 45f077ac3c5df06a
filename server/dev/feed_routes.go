package main

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"github.com/keyhour/keyhour/server/dev/photos"
	"github.com/keyhour/keyhour/server/test/fakemls"
)

// putMember changes the fields in the body. A new member gets defaults for the others.
func (s *devServer) putMember(c *gin.Context) {
	key := c.Param("key")
	s.putRecord(c, "Member", s.source.Feed.PutMembers, fakemls.Record{
		"MemberKey":      key,
		"MemberMlsId":    key,
		"MemberFullName": key,
		"MemberEmail":    key + "@example.com",
		"MemberStatus":   "Active",
		"OfficeName":     "Harbor Realty",
	})
}

// putProperty changes the fields in the body. A new listing gets defaults for the others.
func (s *devServer) putProperty(c *gin.Context) {
	key := c.Param("key")
	s.putRecord(c, "Property", s.source.Feed.PutProperties, fakemls.Record{
		"ListingKey":      key,
		"ListingId":       key,
		"StandardStatus":  "Active",
		"UnparsedAddress": "15 Garden St",
		"City":            "Cambridge",
		"StateOrProvince": "MA",
		"PostalCode":      "02138",
		"Latitude":        42.3772,
		"Longitude":       -71.1231,
		"ListPrice":       950000,
		"BedroomsTotal":   3,
		"BathroomsFull":   2,
		"LivingArea":      1650,
		"Media":           s.source.BuildMedia(0, photos.Colonial),
	})
}

func (s *devServer) putRecord(c *gin.Context, resource string, putRecords func(...fakemls.Record), defaults fakemls.Record) {
	var fields fakemls.Record
	if err := c.ShouldBindJSON(&fields); err != nil {
		abortWithError(c, http.StatusBadRequest, err)
		return
	}
	record := defaults.With(s.source.Feed.FindRecord(resource, c.Param("key"))).WithTimestamp(s.clock.Now()).With(fields)
	putRecords(record)
	c.JSON(http.StatusOK, record)
}
