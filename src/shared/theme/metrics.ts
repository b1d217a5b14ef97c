export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 14, card: 20, tabBar: 24, header: 32, full: 999 };

export const sizes = {
  touchTarget: 48,
  mainAction: 56,
  emphasisBorder: 2,
  listPaneWidth: 420,
  readableWidth: 600,
  tabletWidth: 768,
};

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 28 };

export const opacities = { pressed: 0.7, disabled: 0.45 };

export const MOTION_DURATION_MS = 200;
