/** Its message is the cause, and follows the cell's text in the report. */
export class BadCell extends Error {}
