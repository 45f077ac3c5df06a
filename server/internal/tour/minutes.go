package tour

import "time"

func convertToDuration(minutes int) time.Duration {
	return time.Duration(minutes) * time.Minute
}

func convertToUnixMinutes(instant time.Time) int {
	return int(instant.Unix() / 60)
}

func convertFromUnixMinutes(minutes int) time.Time {
	return time.Unix(int64(minutes)*60, 0).UTC()
}
