export const tabBarPlace = { position: 'bottom', style: {} } as const;
