export const CHICAGO_ID = 4887398;
export const EVANSTON_ID = 4891382;
export const MONTEVIDEO_ID = 3441575;
