export { DateTimePicker } from './ios/DateTimePicker';
export { permissions } from './ios/permissions';
export { createPushGateway } from './ios/pushGateway';
export { QrScanner } from './ios/QrScanner';
export { createSystemCallUi } from './ios/systemCallUi';
export { createWatch } from './ios/watch';
