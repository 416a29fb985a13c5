export { serveBuild as default } from '../../../dev/serveBuild';
