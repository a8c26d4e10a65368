export { publishDemoPromotions } from './publishDemoPromotions';
export { seedViews } from './seedViews';
