export const FOOD_CATEGORY_ID = 100;
export const CAFE_CATEGORY_ID = 102;
export const REPAIRS_CATEGORY_ID = 200;
export const PLUMBING_CATEGORY_ID = 201;
export const ELECTRICAL_CATEGORY_ID = 202;
