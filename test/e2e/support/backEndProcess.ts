import { startSeededBackEnd } from '../../../dev/backEnd/start';

// Holds the back end up for as long as the test run that forked it.
const started = startSeededBackEnd();
void started.then(() => process.send!('ready'));
process.on('SIGINT', () => {});
process.on('disconnect', () => started.then((stop) => stop()).then(() => process.exit()));
