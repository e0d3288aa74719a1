export { DateTimePicker } from './android/DateTimePicker';
export { permissions } from './android/permissions';
export { createPushGateway } from './android/pushGateway';
export { QrScanner } from './android/QrScanner';
export { createSystemCallUi } from './android/systemCallUi';
export { createWatch } from './android/watch';
