export interface Reminder {
  /** Stays the same for the same reminder. */
  id: string;
  /** When it fires, in university time. */
  at: number;
  /** When it stops being of use: the lesson's start, or the deadline. */
  until: number;
  title: string;
  body: string;
  targetRoute: string;
}
