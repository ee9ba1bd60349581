import { FirstSchema1799000000000 } from './1799000000000-first-schema.ts';
import { InstallationId1799300000000 } from './1799300000000-installation-id.ts';

export const MIGRATIONS = [FirstSchema1799000000000, InstallationId1799300000000];
