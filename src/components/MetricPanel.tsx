import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import type { Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { InsetPanel } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const COLUMN_TONES: Tone[] = ['success', 'info', 'warning'];
/** Multiplied by the font scale, so that columns wrap at large text sizes. */
const MIN_COLUMN_WIDTH = 72;

export interface Metric {
  icon: IconName;
  label: string;
  value: string;
  unit?: string;
  note?: string;
  tone?: Tone;
  /** Shows `value` as muted text, for a figure such as "Not available". */
  isMissing?: boolean;
}

interface MetricPanelProps {
  metrics: Metric[];
  style?: StyleProp<ViewStyle>;
}

export function MetricPanel({ metrics, style }: MetricPanelProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <InsetPanel style={[styles.panel, style]}>
      {metrics.map(({ icon, label, value, unit, note, tone, isMissing }, index) => (
        <View
          key={label}
          accessible
          style={[styles.column, { minWidth: MIN_COLUMN_WIDTH * fontScale }]}
        >
          <IconTile icon={icon} size="sm" tone={tone ?? COLUMN_TONES[index]} />
          <AppText
            variant={isMissing ? 'body' : 'section'}
            color={isMissing ? 'muted' : 'heading'}
            align="center"
            style={styles.value}
          >
            {value}
            {unit && !isMissing ? <AppText variant="captionStrong"> {unit}</AppText> : null}
          </AppText>
          <AppText variant="caption" color="muted" align="center">
            {note ? `${label}\n${note}` : label}
          </AppText>
        </View>
      ))}
    </InsetPanel>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, typography }) => ({
  panel: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.card },
  column: { flex: 1, alignItems: 'center' },
  value: { marginTop: spacing.xs, lineHeight: typography.section.lineHeight },
}));
