export * from '../listings/detectListings';
export * from './responses';
