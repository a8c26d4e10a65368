/** Payloads hold ids only: a handler reads the current rows, and a purge leaves no text behind. */
export interface JobPayloads {
  delete_media_files: { urls: string[] };
  /** `actionId` names a `moderation_actions` row, which holds the author and the reason. */
  notify_content_hidden: { actionId: string };
  notify_reports_resolved: { reportIds: string[] };
  notify_claim_decided: { claimId: string };
  notify_quote_request_created: { requestId: string };
  notify_offer_sent: { offerId: string };
  /** For offers that became accepted or rejected. */
  notify_offers_decided: { offerIds: string[] };
  notify_review_created: { reviewId: string };
  notify_review_replied: { reviewId: string };
  notify_event_cancelled: { eventId: string };
  notify_saved_search_alerts: { alertIds: string[] };
  send_email: { deliveryId: string };
  send_pushes: { deliveryIds: string[] };
}

export type JobName = keyof JobPayloads;
