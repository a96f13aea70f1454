/** A calendar date in the user's time zone, formatted as `yyyy-MM-dd`. Sorts chronologically. */
export type LocalDate = string;
