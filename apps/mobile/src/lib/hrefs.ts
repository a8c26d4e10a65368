type QueryParams = Record<string, string | number | undefined>;

function appendQuery(path: string, params: QueryParams = {}): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** The path of each screen. Features link to each other through these, never by import. */
export const hrefs = {
  home: '/',
  market: '/market',
  quotes: '/quotes',
  messages: '/messages',
  profile: '/profile',

  signIn: '/sign-in',
  terms: '/terms',
  privacy: '/privacy',
  about: '/about',
  deleteData: '/settings/delete',
  moderation: '/moderation',
  report: (id: string) => `/moderation/reports/${id}`,
  cityPicker: '/city',
  editProfile: '/settings/profile',
  favourites: '/favourites',
  notifications: '/notifications',
  notificationSettings: '/settings/notifications',
  savedSearches: '/saved-searches',
  savedSearch: (id: string) => `/saved-searches/${id}`,

  categories: '/categories',
  search: (params?: { tab?: 'businesses' | 'listings'; categoryId?: number; sort?: string }) =>
    appendQuery('/search', params),

  business: (id: string) => `/businesses/${id}`,
  newBusiness: '/businesses/new',
  editBusiness: (id: string) => `/businesses/${id}/edit`,
  claim: (businessId: string) => `/businesses/${businessId}/claim`,
  reviews: (businessId: string) => `/businesses/${businessId}/reviews`,
  reviewForm: (businessId: string) => `/businesses/${businessId}/review`,
  reviewReply: (reviewId: string) => `/reviews/${reviewId}/reply`,

  listing: (id: string) => `/listings/${id}`,
  newListing: (params?: { kind?: string; businessId?: string }) =>
    appendQuery('/listings/new', params),
  editListing: (id: string) => `/listings/${id}/edit`,
  sellerListings: (type: 'user' | 'business', id: string) => `/sellers/${type}/${id}`,
  myListings: (params?: { businessId?: string }) => appendQuery('/my-listings', params),

  quoteRequest: (id: string) => `/quote-requests/${id}`,
  newQuoteRequest: (params?: {
    categoryId?: number;
    cityId?: number;
    title?: string;
    description?: string;
  }) => appendQuery('/quote-requests/new', params),
  repostQuoteRequest: (id: string) => `/quote-requests/${id}/repost`,
  inbox: (businessId: string) => `/businesses/${businessId}/quote-requests`,
  inboxRequest: (businessId: string, requestId: string) =>
    `/businesses/${businessId}/quote-requests/${requestId}`,
  offerForm: (businessId: string, requestId: string) =>
    `/businesses/${businessId}/quote-requests/${requestId}/offer`,

  conversation: (id: string) => `/conversations/${id}`,
  blockedUsers: '/settings/blocked',

  dashboard: (params?: { businessId?: string }) => appendQuery('/dashboard', params),
  campaigns: '/campaigns',
  campaign: (id: string) => `/campaigns/${id}`,
  newCampaign: (businessId: string) => appendQuery('/campaigns/new', { businessId }),
  editCampaign: (id: string) => `/campaigns/${id}/edit`,
  ownerCampaigns: (businessId: string) => `/businesses/${businessId}/campaigns`,
  /** `playlist` holds the ids of the businesses whose stories play in turn. */
  storyViewer: (businessId: string, playlist?: string[]) =>
    appendQuery(`/stories/${businessId}`, { playlist: playlist?.join() }),
  newStory: (businessId: string, campaignId?: string) =>
    appendQuery('/stories/new', { businessId, campaignId }),
  ownerStories: (businessId: string) => `/businesses/${businessId}/stories`,
  events: '/events',
  event: (id: string) => `/events/${id}`,
  newEvent: (businessId?: string) => appendQuery('/events/new', { businessId }),
  editEvent: (id: string) => `/events/${id}/edit`,
  ownerEvents: (businessId: string) => `/businesses/${businessId}/events`,
  myEvents: '/my-events',
};
