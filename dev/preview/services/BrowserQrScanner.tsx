import { fakeViews } from '../../fakes/views';

export const BrowserQrScanner = fakeViews.QrScanner;
