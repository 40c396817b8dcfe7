/** The badge shows "99+" from here on, and "Mark all read" works in batches of this size. */
export const UNREAD_ALERT_LIMIT = 100;
