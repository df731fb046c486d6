export { createFormat, type Format } from './format';
export { directionOf, languageNames, localeOf } from './locale';
export { createTranslator, type MessageKey, type Translate } from './translator';
