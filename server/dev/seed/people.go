package seed

import (
	"strings"
)

// Password is the password of every Login.
const Password = "keyhour-demo"

// UnreachablePhone is the number of a contact whose text messages must fail.
const UnreachablePhone = "+16175550199"

type person struct {
	name  string
	phone string
	// office and license are set for agents.
	office  string
	license string
}

// getID returns the lower-case first name, which is also an agent's MemberKey and MemberMlsId.
func (p person) getID() string {
	firstName, _, _ := strings.Cut(p.name, " ")
	return strings.ToLower(firstName)
}

func (p person) getEmail() string {
	return p.getID() + "@example.com"
}

var (
	dana   = person{"Dana Ortiz", "+16175550101", "Charles River Homes", "9531204"}
	marcus = person{"Marcus Chen", "+16175550102", "Elm & Main", "9518877"}
	priya  = person{"Priya Nair", "+16175550103", "Harbor Realty", "9560342"}
	tom    = person{"Tom Becker", "+17815550104", "Minuteman Properties", "9074415"}
	elena  = person{"Elena Rossi", "+16175550105", "Brattle Street Partners", "9502968"}
	jamal  = person{"Jamal Wright", "+18575550106", "Harbor Realty", "9547120"}
	grace  = person{"Grace Kim", "+17815550107", "Charles River Homes", "9573651"}
	noah   = person{"Noah Patel", "+18575550108", "Elm & Main", ""}

	agents = []person{dana, marcus, priya, tom, elena, jamal, grace, noah}

	operator = person{name: "Sam Rivera"}

	jordan = person{name: "Jordan Lee", phone: "+16175550121"}
	maya   = person{name: "Maya Thompson"}
	ben    = person{name: "Ben Okafor"}
	chloe  = person{name: "Chloe Martin"}
	helen  = person{name: "Helen Brooks", phone: "+16175550122"}
	olivia = person{name: "Olivia Grant", phone: "+16175550123"}
	victor = person{name: "Victor Alvarez", phone: "+16175550124"}
	ruth   = person{name: "Ruth Feldman", phone: "+16175550125"}
	walter = person{name: "Walter Doyle", phone: UnreachablePhone}
	anita  = person{name: "Anita Shah", phone: "+17815550126"}
	liam   = person{name: "Liam O'Brien", phone: "+16175550127"}
	clara  = person{name: "Clara Whitney", phone: "+16175550128"}
	felix  = person{name: "Felix Moreau", phone: "+16175550129"}
)

// Login is an account that has Password.
type Login struct {
	Email       string
	Description string
}

// Logins are the accounts to try the app with.
var Logins = []Login{
	{dana.getEmail(), "agent with listings, showings, buyers and tours"},
	{marcus.getEmail(), "listing agent of homes that Dana shows"},
	{priya.getEmail(), "agent who shows Dana's listings"},
	{noah.getEmail(), "agent with no data"},
	{operator.getEmail(), "call center operator (Dana's license is " + dana.license + ")"},
	{jordan.getEmail(), "client who is buyer and seller"},
}
