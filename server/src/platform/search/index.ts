export { indexBacklog } from './backlog';
export { correctedText, interpret, type Meaning, type Searchable } from './interpret';
export { allOf, anyOf, codesIn, inARow, termsOf } from './terms';
export { addToVocabulary, recountWords } from './vocabulary';
export { quoted, vectorOf } from './words';
