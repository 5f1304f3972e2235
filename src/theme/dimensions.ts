export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const SIZES = { touchTarget: 44, button: 52, tile: 40, rule: 1, headerRule: 2 } as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.45 } as const;
