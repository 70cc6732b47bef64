export * from './aiReading';
export * from './planAiReading';
