export { en } from './texts/en';
export { fr } from './texts/fr';
