package seed

import "time"

// A start from addOpenMinutes can fall on yesterday, today or tomorrow. Its listing therefore has no
// showing or block at a fixed time on those days.

func (c calendar) listUpcomingShowings() []*showing {
	return []*showing{
		// Dana's listings.
		{
			address: "42 Lakeview Ave", agent: priya, start: c.addOpenMinutes(315), requestAge: 12 * time.Minute, answer: answerNone,
			messages: []string{"My buyers are in from Chicago for two days and this is at the top of their list."},
		},
		{address: "27 Goden St", agent: jamal, start: c.getTime(2, 11, 0), durationMin: 45, requestAge: 48 * time.Minute, answer: answerNone},
		{
			address: "9 Larch Rd", agent: tom, start: c.addOpenMinutes(375), requestAge: 70 * time.Minute,
			messages: []string{"Is the basement open? My buyer is bringing a contractor.", "Yes, the light switch is at the top of the stairs.", "Perfect, thank you."},
		},
		{address: "56 Oakland Ave", agent: marcus, start: c.addOpenMinutes(255)},
		{address: "56 Oakland Ave", agent: elena, start: c.getTime(3, 17, 0)},
		{address: "31 Appleton St #2", agent: priya, start: c.getTime(2, 14, 0), requestAge: 80 * time.Minute, answer: answerAgentOnly},
		{address: "31 Appleton St #2", agent: tom, start: c.getTime(4, 16, 30)},
		{address: "52 Governors Ave", agent: marcus, start: c.getTime(1, 15, 30), requestAge: 3 * time.Hour},
		{address: "73 Winthrop Rd", agent: elena, start: c.getTime(5, 13, 0), durationMin: 60},
		{address: "42 Lakeview Ave", agent: jamal, start: c.getTime(4, 10, 30)},
		{address: "12 Monument Sq #3", agent: priya, start: c.getTime(2, 9, 30), cancelReason: "My buyers had an offer accepted elsewhere."},

		// Dana's buyers. 49 Dana St goes pending, which cancels its request.
		{
			address: "140 Lincoln St", agent: dana, buyer: ben, start: c.addOpenMinutes(450), requestAge: 35 * time.Minute, answer: answerNone,
			proposedStart: c.addOpenMinutes(510),
			messages:      []string{"Ben would love to see the yard too.", "The sellers have a plumber coming then. Would a later time work?"},
		},
		{address: "118 Pembroke St", agent: dana, buyer: maya, start: c.getTime(1, 17, 0), durationMin: 45},
		{address: "8 Sumner Rd", agent: dana, buyer: maya, start: c.getTime(2, 15, 0), requestAge: 5 * time.Hour, declineReason: "The owners have guests that day. Any time after that works."},
		{address: "49 Dana St #2", agent: dana, buyer: ben, start: c.getTime(2, 12, 30), answer: answerNone},
		{address: "17 Westwood Rd", agent: dana, buyer: jordan, start: c.getTime(6, 11, 0), requestAge: 4 * time.Hour, answer: answerAgentOnly},

		// Other agents.
		{address: "64 Standish St", agent: priya, start: c.getTime(1, 15, 0)},
		{address: "74 Kirkland St #1", agent: tom, start: c.getTime(2, 10, 0), requestAge: 55 * time.Minute, answer: answerNone},
	}
}

func (c calendar) listPastShowings() []*showing {
	return []*showing{
		// Dana's listings.
		{address: "42 Lakeview Ave", agent: marcus, start: c.getTime(-12, 11, 0), feedback: &feedback{4, 3, 5, "Beautifully kept. They are comparing it with one in Belmont."}},
		{address: "42 Lakeview Ave", agent: tom, start: c.getTime(-8, 15, 0), feedback: &feedback{2, 1, 4, "They think it is well overpriced without a garage."}, isFeedbackHidden: true},
		{address: "42 Lakeview Ave", agent: elena, start: c.getTime(-5, 10, 0), feedback: &feedback{5, 4, 5, "Loved the porch and the studio. Expect a call about a second visit."}},
		{address: "42 Lakeview Ave", agent: jamal, start: c.getTime(-2, 16, 0)},
		{address: "56 Oakland Ave", agent: priya, start: c.getTime(-13, 14, 0), feedback: &feedback{4, 4, 5, "The kitchen and mudroom were a hit. They want to check the commute."}},
		{address: "56 Oakland Ave", agent: jamal, start: c.getTime(-9, 10, 30), feedback: &feedback{3, 3, 5, "Move-in ready, but the yard is smaller than they hoped."}},
		{address: "56 Oakland Ave", agent: tom, start: c.getTime(-6, 17, 0), feedback: &feedback{1, 2, 3, "The dog smell put them off right away."}, isFeedbackHidden: true},
		{address: "56 Oakland Ave", agent: elena, start: c.getTime(-3, 12, 0), feedback: &feedback{5, 4, 5, "Their favorite so far. Wonderful light, and they asked about closing dates."}},
		{address: "56 Oakland Ave", agent: grace, start: c.getTime(-2, 9, 30)},
		{address: "31 Appleton St #2", agent: marcus, start: c.getTime(-4, 15, 0), feedback: &feedback{4, 4, 3, "Good numbers for an investor. The bathroom needs work."}},
		{address: "9 Larch Rd", agent: priya, start: c.getTime(-7, 13, 0), isNoShow: true},
		{address: "27 Goden St", agent: tom, start: c.getTime(-6, 9, 0), declineReason: "The owners are home with a sick child."},
		{address: "96 Lake St", agent: marcus, start: c.getTime(-10, 16, 0), feedback: &feedback{5, 5, 4, "We are writing an offer tonight."}},

		// Dana's buyers. Feedback is due for the first two.
		{address: "88 Marshall St", agent: dana, buyer: ben, start: c.addOpenMinutes(-75)},
		{address: "39 Forest St", agent: dana, buyer: ben, start: c.addOpenMinutes(-165)},
		{
			address: "19 Wildwood St", agent: dana, buyer: maya, start: c.getTime(-3, 14, 30), durationMin: 45,
			messages: []string{"Does the builder's warranty transfer?", "It does, with six years left on the structure."},
			feedback: &feedback{4, 3, 5, "Maya loved the guest suite. The price is at the top of her range."},
		},
		{address: "67 Bellevue Ave", agent: dana, buyer: ben, start: c.getTime(-4, 11, 0), answer: answerNone},
		{address: "301 Adams St", agent: dana, buyer: maya, start: c.getTime(-9, 15, 0), cancelReason: "My buyer's flight was delayed."},
	}
}

func (c calendar) listTours() []tour {
	nextStart := c.findTourStart()
	return []tour{
		{
			buyer: jordan, departure: nextStart.Add(-20 * time.Minute), origin: harvardSquare,
			stops: []*showing{
				{address: "18 Fayerweather St", start: nextStart},
				{address: "207 Huron Ave", start: nextStart.Add(45 * time.Minute), requestAge: 150 * time.Minute, answer: answerNone},
				{address: "24 Clark St", start: nextStart.Add(105 * time.Minute)},
				{address: "36 Jason St", start: nextStart.Add(165 * time.Minute)},
			},
		},
		// Nothing is booked and the order is poor, so Optimize and "Request all" have work to do.
		{
			buyer: maya, departure: c.getTime(3, 10, 0), origin: harvardSquare,
			stops: []*showing{
				{address: "14 Moon Hill Rd"}, {address: "160 Warren St"}, {address: "29 Everett Ave"},
				{address: "92 Auburn St"}, {address: "5 Hillcrest Rd"},
			},
		},
		{
			buyer: jordan, departure: c.getTime(-7, 9, 30), origin: harvardSquare,
			stops: []*showing{
				{address: "64 Standish St", start: c.getTime(-7, 10, 0), feedback: &feedback{5, 4, 4, "Jordan could picture living here. We may come back with family."}},
				{address: "122 Spruce St", start: c.getTime(-7, 11, 0), feedback: &feedback{2, 4, 3, "Too small for a home office."}},
				{address: "7 Peacock Farm Rd", start: c.getTime(-7, 12, 0), feedback: &feedback{3, 3, 4, "Great setting, but farther out than Jordan wants."}},
			},
		},
	}
}
