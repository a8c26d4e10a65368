export { buildFirstNameUserSql, buildPublicUserSql, getUser } from './queries';
export { accountRoutes } from './routes';
export { updateProfile } from './service';
