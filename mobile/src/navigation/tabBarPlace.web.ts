/** Drawn last but first in the page, so that the Tab key need not pass every run to reach it. */
export const tabBarPlace = { position: 'top', style: { order: 1 } } as const;
