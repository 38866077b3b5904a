import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/data/database/schema',
  out: './src/data/database/migrations',
});
