import { i18n } from '@/lib/i18n';

/** The fixed questions, named as their fields in the API. The highest rating is always favorable. */
export const QUESTIONS = ['interest', 'price', 'condition'] as const;
export const MAX_RATING = 5;
/** In Unicode code points. */
export const MAX_COMMENT_LENGTH = 1000;

export type Question = (typeof QUESTIONS)[number];
export type Ratings = Record<Question, number>;

export interface FeedbackAnswers extends Partial<Ratings> {
  comments?: string;
}

export function hasAllRatings(answers: FeedbackAnswers): answers is FeedbackAnswers & Ratings {
  return QUESTIONS.every((question) => answers[question] !== undefined);
}

/** "From 1 (Needs work) to 5 (Move-in ready)" */
export function formatScale(question: Question): string {
  return i18n.t('feedback:scale', {
    low: i18n.t(`feedback:questions.${question}.low`),
    high: i18n.t(`feedback:questions.${question}.high`),
  });
}
