import { createMetroConfig } from '../../mobile/createMetroConfig.js';

export default createMetroConfig(import.meta.dirname);
