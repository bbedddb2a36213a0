import type { InputProps } from './Field';

/** `value` is a `GstDate` in `date` mode and a `GstTime` in `time` mode. */
export interface DateTimeFieldProps extends InputProps<string> {
  mode: 'date' | 'time';
}
