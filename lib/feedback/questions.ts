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
