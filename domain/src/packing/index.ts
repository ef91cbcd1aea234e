export * from './packing-draft';
export * from './packing-schemas';
export * from './packing-templates';
