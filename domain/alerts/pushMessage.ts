/** The Android notification channel that the app creates and the server addresses. */
export const ALERT_CHANNEL_ID = 'alerts';

/** What the app receives as the notification's `request.content.data`. */
export interface PushData {
  /** The greenhouse that a tap on the notification opens. A test push has none. */
  greenhouseId?: string;
}
