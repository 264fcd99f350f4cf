import { printErrorLog } from './errorLog.js';

afterEach(printErrorLog);
