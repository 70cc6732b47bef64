export * from './answers/answer';
export * from './answers/answerQuery';
export * from './query';
export * from './reading/readQuestion';
