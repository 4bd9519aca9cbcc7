import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/colors';
import { maxFontScales } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { InsetPanel } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const COLUMN_TONES: Tone[] = ['success', 'info', 'warning'];
/** Multiplied by the font scale, so that columns wrap at large text sizes. */
const MIN_COLUMN_WIDTH = 72;
const LARGE_TEXT_MAX_COLUMN_COUNT = 2;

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

function MetricText({ metric, align }: { metric: Metric; align?: 'center' }): ReactElement {
  const styles = useStyles();
  const { label, value, unit, note, isMissing } = metric;
  return (
    <View style={styles.text}>
      <AppText
        maxFontSizeMultiplier={maxFontScales.heading}
        variant={isMissing ? 'body' : 'section'}
        color={isMissing ? 'muted' : 'heading'}
        align={align}
        style={styles.value}
      >
        {value}
        {unit && !isMissing ? <AppText variant="captionStrong"> {unit}</AppText> : null}
      </AppText>
      <AppText variant="caption" color="muted" align={align}>
        {note ? `${label}\n${note}` : label}
      </AppText>
    </View>
  );
}

/** Shows `metrics` as columns, or as a list if large text leaves no room for the columns. */
export function MetricPanel({ metrics, style }: MetricPanelProps): ReactElement {
  const styles = useStyles();
  const columnStyle = [styles.column, { minWidth: MIN_COLUMN_WIDTH * useFontScale() }];
  const isList = useIsLargeText() && metrics.length > LARGE_TEXT_MAX_COLUMN_COUNT;
  return (
    <InsetPanel style={[styles.panel, !isList && styles.columns, style]}>
      {metrics.map((metric, index) => (
        <View key={metric.label} accessible style={isList ? styles.listItem : columnStyle}>
          <IconTile icon={metric.icon} size="sm" tone={metric.tone ?? COLUMN_TONES[index]} />
          <MetricText metric={metric} align={isList ? undefined : 'center'} />
        </View>
      ))}
    </InsetPanel>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, typography }) => ({
  panel: { rowGap: spacing.md, borderRadius: radii.card },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  listItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1, maxWidth: '100%' },
  value: { lineHeight: typography.section.lineHeight },
}));
