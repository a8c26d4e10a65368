const OWNED_BY_USER_SQL = 'business_id IN (SELECT id FROM businesses WHERE owner_id = $1)';

/**
 * One query for each list in the data export. $1 is the user's id. They select what the user
 * provided or did: never another user's text, who reported them, or a token.
 */
export const EXPORT_QUERIES: Record<string, string> = {
  termsAcceptances: 'SELECT terms_accepted_at AS accepted_at FROM users WHERE id = $1',
  sessions: 'SELECT created_at, expires_at FROM sessions WHERE user_id = $1 ORDER BY created_at',
  businesses: `
    SELECT id, name, category_id, description, phone, website, address, district, city_id, lat, lng,
      travels_to_customers, hours, logo_url, photo_urls, hidden_reason, created_at, deleted_at
    FROM businesses WHERE owner_id = $1 ORDER BY created_at`,
  businessClaims: `
    SELECT id, business_id, phone, proof, photo_urls, status, rejection_reason, created_at
    FROM business_claims WHERE claimant_id = $1 ORDER BY created_at`,
  reviews: `
    SELECT id, business_id, stars, text, hidden_reason, created_at, updated_at, deleted_at
    FROM reviews WHERE author_id = $1 ORDER BY created_at`,
  reviewReplies: `
    SELECT id AS review_id, business_id, reply_text AS text, reply_hidden_reason AS hidden_reason,
      replied_at
    FROM reviews WHERE ${OWNED_BY_USER_SQL} AND reply_text IS NOT NULL ORDER BY replied_at`,
  listings: `
    SELECT id, business_id, kind, deal_type, title, description, price, price_period, currency,
      city_id, district, lat, lng, attrs, photo_urls, status, hidden_reason, created_at,
      published_at, expires_at
    FROM listings WHERE owner_id = $1 ORDER BY created_at`,
  quoteRequests: `
    SELECT id, category_id, city_id, district, title, description, photo_urls, needed_by, budget,
      currency, status, accepted_offer_id, hidden_reason, created_at, expires_at
    FROM quote_requests WHERE customer_id = $1 ORDER BY created_at`,
  offers: `
    SELECT id, request_id, business_id, price,
      (SELECT currency FROM quote_requests WHERE id = request_id), duration_days, note, valid_until,
      status, note_hidden_reason, created_at
    FROM offers WHERE ${OWNED_BY_USER_SQL} ORDER BY created_at`,
  campaigns: `
    SELECT id, business_id, title, body, badge, image_url, starts_at, ends_at, hidden_reason,
      created_at
    FROM campaigns WHERE ${OWNED_BY_USER_SQL} ORDER BY created_at`,
  stories: `
    SELECT id, business_id, media_url, caption, campaign_id, hidden_reason, created_at, expires_at
    FROM stories WHERE ${OWNED_BY_USER_SQL} ORDER BY created_at`,
  events: `
    SELECT id, business_id, title, description, venue_name, address, image_url, city_id, lat, lng,
      starts_at, ends_at, cancelled_at, hidden_reason, created_at
    FROM events WHERE ${OWNED_BY_USER_SQL} ORDER BY created_at`,
  eventInterests: `
    SELECT event_id, created_at FROM event_interests WHERE user_id = $1 ORDER BY created_at`,
  conversations: `
    SELECT id, role, subject_type, business_id, listing_id, request_id, created_at
    FROM conversation_members JOIN conversations ON id = conversation_id
    WHERE user_id = $1 AND last_activity_at IS NOT NULL ORDER BY created_at`,
  messages: `
    SELECT id, conversation_id, text, image_url, hidden_reason, created_at
    FROM messages WHERE sender_id = $1 ORDER BY created_at, sequence_number`,
  favourites: `
    SELECT target_type, target_id, created_at FROM favourites WHERE user_id = $1 ORDER BY created_at`,
  savedSearches: `
    SELECT id, search, has_alerts, created_at
    FROM saved_searches WHERE user_id = $1 ORDER BY created_at`,
  notifications: `
    SELECT type, subject_id, created_at, read_at
    FROM notifications WHERE user_id = $1 ORDER BY created_at`,
  notificationOptOuts: `
    SELECT topic, channel FROM notification_opt_outs WHERE user_id = $1 ORDER BY topic, channel`,
  pushDevices: `
    SELECT platform, created_at
    FROM push_tokens JOIN sessions ON sessions.id = session_id
    WHERE user_id = $1 ORDER BY created_at`,
  blocks: 'SELECT blocked_id, created_at FROM blocks WHERE blocker_id = $1 ORDER BY created_at',
  uploads: 'SELECT url, created_at FROM uploads WHERE uploader_id = $1 ORDER BY created_at',
  reports: `
    SELECT id, target_type, target_id, reason, details, status, created_at
    FROM reports WHERE reporter_id = $1 ORDER BY created_at`,
  moderationDecisions: `
    SELECT type, target_type, target_id, snapshot, reason, created_at
    FROM moderation_actions WHERE author_id = $1 AND type <> 'dismiss' ORDER BY created_at`,
};
