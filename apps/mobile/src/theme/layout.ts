export const GUTTER = 16;

export const RADII = { none: 0, xs: 6, sm: 10, md: 14, lg: 20, xl: 28, full: 9999 };

export const SHADOWS = {
  card: { boxShadow: '0px 2px 10px rgba(11, 16, 18, 0.06)' },
  floating: { boxShadow: '0px 6px 24px rgba(11, 16, 18, 0.18)' },
  footer: { boxShadow: '0px -2px 14px rgba(11, 16, 18, 0.07)' },
};
