// Collects drizzle-kit's SQL migrations into one JSON file, which Metro bundles with no extra setting.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/data/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
const statements = migrations.map(({ sql }) => sql.map((statement) => statement.trim()));
writeFileSync(`${MIGRATIONS_DIRECTORY}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
