package mls

// Feed is the source of listings and members.
type Feed interface{}
