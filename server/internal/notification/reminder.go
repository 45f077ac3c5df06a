package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	answerReminderDelay   = 30 * time.Minute
	startReminderLeadTime = time.Hour

	// The quiet hours, in the listing's time zone.
	quietStartHour = 21
	quietEndHour   = 8
)

// reminderArgs is a reminder for one revision of a showing. It is never cancelled: a reminder that
// is no longer true when it comes due does nothing.
type reminderArgs struct {
	ShowingID  uuid.UUID `json:"showingId"`
	Revision   int       `json:"revision"`
	NoticeKind Kind      `json:"noticeKind"`
	// IsRepeat marks the feedback request of the next day.
	IsRepeat bool `json:"isRepeat,omitempty"`
}

func (reminderArgs) Kind() string { return "showing_reminder" }

// addReminders schedules the reminders of a showing that was just requested, moved or confirmed.
func (b *batch) addReminders(change change) {
	if !change.Kind.isBooking() {
		return
	}
	showing := change.showing
	buildArgs := func(kind Kind) reminderArgs {
		return reminderArgs{ShowingID: showing.ID, Revision: showing.Revision, NoticeKind: kind}
	}
	if showing.Status == store.ShowingStatusRequested {
		b.addReminder(buildArgs(KindAnswerReminder), b.now.Add(answerReminderDelay))
		return
	}
	b.addReminder(buildArgs(KindStartReminder), showing.StartAt.Add(-startReminderLeadTime))
	b.addReminder(buildArgs(KindFeedbackRequested), showing.EndAt)
}

// addReminder skips a reminder that is already due, because it would repeat the notice just sent.
func (b *batch) addReminder(args reminderArgs, dueAt time.Time) {
	if dueAt.After(b.now) {
		b.jobs = append(b.jobs, river.InsertManyParams{Args: args, InsertOpts: &river.InsertOpts{ScheduledAt: dueAt}})
	}
}

// sendReminder completes its job in the transaction of its notices, so a crash cannot repeat them.
func (s *Service) sendReminder(ctx context.Context, job *river.Job[reminderArgs]) error {
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		change, err := loadChange(ctx, tx, uuid.Nil, ShowingEvent{ShowingID: job.Args.ShowingID, Kind: job.Args.NoticeKind})
		if err != nil {
			return err
		}
		batch := &batch{now: s.Clock()}
		batch.addDueReminder(change, job.Args)
		if err := s.saveBatch(ctx, tx, batch); err != nil {
			return err
		}
		_, err = river.JobCompleteTx[*riverpgxv5.Driver](ctx, tx, job)
		return err
	})
}

func (b *batch) addDueReminder(change change, args reminderArgs) {
	showing := change.showing
	if !showing.isNoticeCurrent(args.NoticeKind, args.Revision, b.now) {
		return
	}
	isFirstFeedbackRequest := args.NoticeKind == KindFeedbackRequested && !args.IsRepeat
	if isFirstFeedbackRequest {
		// The showing now reads as completed.
		b.envelopes = showing.buildChangeEvents()
	}
	if sendTime := skipQuietHours(b.now, showing.location); sendTime.After(b.now) {
		b.addReminder(args, sendTime)
		return
	}
	for _, to := range change.recipients {
		b.addShowingNotice(change, to)
	}
	if isFirstFeedbackRequest {
		args.IsRepeat = true
		b.addReminder(args, showing.EndAt.In(showing.location).AddDate(0, 0, 1))
	}
}

// skipQuietHours returns the first time from instant on that is outside the quiet hours.
func skipQuietHours(instant time.Time, location *time.Location) time.Time {
	local := instant.In(location)
	year, month, day := local.Date()
	switch {
	case local.Hour() >= quietStartHour:
		return time.Date(year, month, day+1, quietEndHour, 0, 0, 0, location)
	case local.Hour() < quietEndHour:
		return time.Date(year, month, day, quietEndHour, 0, 0, 0, location)
	default:
		return instant
	}
}
