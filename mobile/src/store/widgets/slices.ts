export const widgetSlices = [] as const;
