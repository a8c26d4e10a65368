export { buildFirstNameUserSql, buildPublicUserSql, getUser, lockUser } from './queries';
export { accountRoutes } from './routes';
