import { FirstSchema1799000000000 } from './1799000000000-first-schema.ts';

export const MIGRATIONS = [FirstSchema1799000000000];
