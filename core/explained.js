/** An error whose message is written for a parent to read. */
export class Explained extends Error {}
