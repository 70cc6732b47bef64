export * from './movements';
export * from './planLinks';
export * from './planMovements';
export * from './planRecords';
