package reso

import "time"

// replicationFields are the fields that every resource has.
type replicationFields struct {
	ModificationTimestamp       timestamp
	BridgeModificationTimestamp timestamp
	// MlgCanView is not a *bool, which would read a value of another type as false.
	MlgCanView any
}

func (f replicationFields) isDeleted() bool {
	return f.MlgCanView == false
}

func (v vendor) getCursor(fields replicationFields) time.Time {
	if v.cursorField == bridgeModificationTimestamp {
		return time.Time(fields.BridgeModificationTimestamp)
	}
	return time.Time(fields.ModificationTimestamp)
}
