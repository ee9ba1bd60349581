import { FirstSchema1799000000000 } from './1799000000000-first-schema.ts';
import { RecordHistory1799200000000 } from './1799200000000-record-history.ts';
import { InstallationId1799300000000 } from './1799300000000-installation-id.ts';
import { LongLife1799400000000 } from './1799400000000-long-life.ts';

export const MIGRATIONS = [
  FirstSchema1799000000000,
  RecordHistory1799200000000,
  InstallationId1799300000000,
  LongLife1799400000000,
];
