export { createFormat, type Format } from './format';
export { directionOf, languageNames } from './locale';
export { answerText, durationText, momentsOf, rangeText, type Voice } from './phrases';
export { createTranslator, type MessageKey, type Translate } from './translator';
