import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './database';

/** The entry point for TypeORM's command line, which generates migrations. */
export default new DataSource(createDataSourceOptions(process.env.DATABASE_URL ?? ''));
