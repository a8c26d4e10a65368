export { roundListingPins } from './concealmentQueries';
export { locateBusiness } from './location';
export { parsePhone, parsePhoneField } from './phone';
export { serializeVisibleBusinesses } from './queries';
export { businessRoutes } from './routes';
export { createBusiness } from './saveBusiness';
export { createBusinessDocument } from './searchDocument';
export { getBusiness, getOwnedBusiness, listBusinessesByIds } from './service';
export { lockBusinesses } from './writeQueries';
