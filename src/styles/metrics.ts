export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32}

export const RADII = {bar: 4, field: 16, card: 20, sheet: 28, pill: 999}

export const TOUCH_TARGET = 48
