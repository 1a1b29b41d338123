import { requireChromium, requirePostgres, requireServerPackages } from './prerequisites.mjs';

requireServerPackages();
await requirePostgres();
requireChromium();
