import type { ComponentType } from 'react';

export type AdPlacement = 'market' | 'alerts' | 'portfolio' | 'listings' | 'news';

/** Renders one banner in a list footer. */
export type AdSlot = ComponentType<{ placement: AdPlacement }>;
