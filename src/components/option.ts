import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

/** One choice of a segmented control, an option sheet or a choice field. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** The tone of `icon` in an option sheet. */
  tone?: Tone;
}
