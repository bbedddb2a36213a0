import { Column, type ColumnOptions, type ValueTransformer } from 'typeorm';

const instantTransformer: ValueTransformer = {
  from: (value: Date | null) => value?.toISOString() ?? null,
  to: (value: unknown) => value,
};

/** A `timestamptz` column that the entity exposes as an `Instant`. */
export function InstantColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({ type: 'timestamptz', precision: 3, transformer: instantTransformer, ...options });
}

/** An insertion counter, which orders rows whose instants are equal. */
export function SequenceColumn(): PropertyDecorator {
  return Column({ type: 'bigint', generated: 'increment' });
}
